import { defineMessages } from "./defineMessages";

export const quickAdd = defineMessages({
    en: {
        title: "Quick add",
        placeholder: "Lunch tomorrow 12:30",
        missingTitle: "Type a title too",
        added: "Added: {{times}}",
    },
    zh: {
        title: "快速添加",
        placeholder: "明天下午3点 周会",
        missingTitle: "请再输入标题",
        added: "已添加：{{times}}",
    },
});
