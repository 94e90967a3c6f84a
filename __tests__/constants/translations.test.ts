import { MESSAGE_GROUPS } from "@/constants/translations";

function flattenMessages(messages, prefix) {
    return Object.entries(messages).flatMap(([key, value]) =>
        typeof value === "string" ? [[`${prefix}.${key}`, value]] : flattenMessages(value, `${prefix}.${key}`),
    );
}

function listMessages(language) {
    return Object.entries(MESSAGE_GROUPS).flatMap(([name, group]) => flattenMessages(group[language], name));
}

function listVariables(message) {
    return [...new Set(message.match(/{{\w+}}/g))].sort();
}

test("each Chinese message uses the variables of its English message", () => {
    const englishMessages = new Map(listMessages("en"));

    const mismatches = listMessages("zh").filter(
        ([key, message]) => listVariables(message).join() !== listVariables(englishMessages.get(key)).join(),
    );

    expect(mismatches).toEqual([]);
});
