import { defineMessages } from "./defineMessages";

export const about = defineMessages({
    en: {
        title: "About",
        version: "Version {{version}}",
        privacy: {
            title: "Your data stays here",
            text: "There is no account and no tracking. Everything you enter is stored on this phone and left out of its cloud backup, so export a backup before you change phones.",
        },
        network: {
            title: "One network call",
            text: "When a job or a comparison involves two currencies, the app asks frankfurter.dev for their exchange rate. It sends the two currency codes and nothing else. Like any website, the service sees your IP address.",
        },
        sources: {
            title: "Data sources",
            text: "Purchasing power: World Bank, International Comparison Program (PPP conversion factor, GDP). These are national averages.\nExchange rates: Frankfurter.\nCountry, currency and time zone names: Unicode CLDR.",
        },
    },
    zh: {
        title: "关于",
        version: "版本 {{version}}",
        privacy: {
            title: "数据只留在本机",
            text: "没有账号，也没有追踪。你输入的一切都保存在这部手机上，且不会进入手机的云备份，所以换手机前请先导出备份。",
        },
        network: {
            title: "唯一的联网请求",
            text: "当一份工作或一次对比涉及两种货币时，应用会向 frankfurter.dev 查询汇率。请求只包含两个货币代码，不含你输入的其他内容。和任何网站一样，该服务能看到你的 IP 地址。",
        },
        sources: {
            title: "数据来源",
            text: "购买力平价：世界银行国际比较项目（GDP 购买力平价转换因子），为全国平均值。\n汇率：Frankfurter。\n国家、货币和时区名称：Unicode CLDR。",
        },
    },
});
