import { screen } from "@testing-library/react-native";

import { closeApp, renderApp } from "@/test/renderApp";
import { createTestServices } from "@/test/services";
import { fillFields, pressButton, pressControl, selectPickerOption } from "@/test/userActions";

test("a Chinese device starts in Chinese with CNY", async () => {
    await renderApp("/settings", await createTestServices({ locale: "zh-CN" }));

    expect(screen.getByRole("button", { name: "默认货币, CNY" })).toBeOnTheScreen();
});

test("the selected language survives a restart", async () => {
    const services = await renderApp("/settings");
    await selectPickerOption("Language", "简体中文");

    closeApp();
    await renderApp("/settings", services);

    expect(screen.getByRole("heading", { name: "设置" })).toBeOnTheScreen();
});

test("the dark theme changes the text colour", async () => {
    await renderApp("/settings");

    await selectPickerOption("Theme", "Dark");

    expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: "#FFFFFF" });
});

test.each([
    ["Default currency, USD", "US Dollar"],
    ["Home country, United States", "United States"],
])("the list behind %j starts with the selection", async (rowLabel, optionLabel) => {
    await renderApp("/settings");

    await pressButton(rowLabel);

    expect(screen.getAllByRole("radio")[0]).toHaveAccessibleName(optionLabel);
});

test("selecting a currency moves the home country to one that uses it", async () => {
    await renderApp("/settings");

    await pressButton("Default currency, USD");
    await fillFields({ Search: "eur" });
    await pressControl("radio", "Euro");

    expect(screen.getByRole("button", { name: "Home country, Germany" })).toBeOnTheScreen();
});

test.each([
    ["curacao", "Curaçao"],
    ["kos", "Kosovo"],
    ["日本", "Japan"],
])("searching the countries for %s finds %s", async (searchText, countryName) => {
    await renderApp("/settings");

    await pressButton(/^Home country/);
    await fillFields({ Search: searchText });
    await pressControl("radio", countryName);

    expect(screen.getByRole("button", { name: `Home country, ${countryName}` })).toBeOnTheScreen();
});

test.each([
    ["0", "Must be at least 1"],
    ["2.5", "Enter a whole number"],
    ["1441", "Must be at most 1,440"],
])("a cool-down of %s minutes is refused", async (text, expectedError) => {
    await renderApp("/settings");

    await pressButton(/^Message cool-down/);
    await fillFields({ Minutes: text });
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
});
