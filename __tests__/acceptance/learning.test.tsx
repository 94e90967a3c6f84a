import { screen } from "@testing-library/react-native";

import { renderApp } from "@/test/renderApp";
import { fillFields, pressButton, pressControl, selectPickerOption } from "@/test/userActions";

test("check 11: one of four Programming bookmarks done shows Programming at 25%", async () => {
    await renderApp("/learning");
    for (const title of ["Git", "SQL", "Python", "TypeScript"]) {
        await pressButton("Add a bookmark");
        await fillFields({ Title: title });
        await selectPickerOption("Category", "Programming");
        await pressButton("Save");
    }

    await pressControl("checkbox", "SQL");
    await pressControl("tab", "Stats");

    expect(screen.getByLabelText("Programming, 1 of 4, 25%")).toHaveTextContent(/25%$/);
});
