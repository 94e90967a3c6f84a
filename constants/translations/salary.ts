import { defineMessages } from "./defineMessages";

export const salary = defineMessages({
    en: {
        title: "Salary",
        grossPay: "Gross monthly pay",
        takeHome: "Take-home",
        summary: "Take-home a month · {{annual}} a year",
        prompt: "Enter your pay and rates to see what you take home",
        chartSummary: "You keep {{percent}} of your gross pay",
        rates: { taxPct: "Income tax", socialPct: "Social insurance", housingPct: "Housing fund" },
        totalExceeded: "The total exceeds 100%. Lower one of the rates.",
        presets: {
            title: "Presets",
            empty: "No presets yet. Save your rates to reuse them here and in Work value.",
            create: "Save rates as a preset",
            createTitle: "New preset",
            editTitle: "Edit preset",
            edit: "Edit {{name}}",
            name: "Name",
            deleted: "Preset deleted",
        },
    },
    zh: {
        title: "工资",
        grossPay: "税前月薪",
        takeHome: "到手",
        summary: "每月到手 · 全年 {{annual}}",
        prompt: "输入月薪和比例，即可算出到手工资",
        chartSummary: "到手工资占税前的 {{percent}}",
        rates: { taxPct: "个人所得税", socialPct: "社会保险", housingPct: "住房公积金" },
        totalExceeded: "合计超过 100%，请调低其中一项。",
        presets: {
            title: "预设",
            empty: "还没有预设。保存比例后，可在这里和“工作价值”中直接使用。",
            create: "将比例存为预设",
            createTitle: "新建预设",
            editTitle: "编辑预设",
            edit: "编辑{{name}}",
            name: "名称",
            deleted: "预设已删除",
        },
    },
});
