import { screen } from "@testing-library/react-native";

import { renderApp } from "@/test/renderApp";
import { fillFields, pressButton } from "@/test/userActions";

test("check 9: after three day frogs, a fourth cannot be added", async () => {
    await renderApp("/frogs");

    for (const slot of [1, 2, 3]) {
        await pressButton(`Add a frog, slot ${slot}`);
        await fillFields({ Task: `Frog ${slot}` });
        await pressButton("Save");
    }

    expect(screen.getAllByRole("checkbox")).toHaveLength(3);
    expect(screen.queryByRole("button", { name: /^Add a frog/ })).toBeNull();
    expect(screen.getByText(/^Three is the limit/)).toBeOnTheScreen();
});
