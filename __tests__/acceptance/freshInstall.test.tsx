import { screen } from "@testing-library/react-native";

import { dumpDatabase } from "@/test/filledDatabase";
import { renderApp } from "@/test/renderApp";
import { pressButton } from "@/test/userActions";

test.each([["Work value", "No jobs rated yet", "New job"]])(
    "check 1: on a fresh install, %s shows %s and offers %s",
    async (toolName, emptyText, buttonName) => {
        await renderApp();

        await pressButton(toolName);

        expect(await screen.findByText(emptyText)).toBeOnTheScreen();
        expect(screen.getAllByRole("button", { name: buttonName })[0]).toBeEnabled();
    },
);

test("check 1: a fresh install has no record", async () => {
    const services = await renderApp();

    expect(Object.values(await dumpDatabase(services)).flat()).toEqual([]);
});
