import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/constants/time";
import { advanceTime, renderApp } from "@/test/renderApp";
import { fillFields, pressButton } from "@/test/userActions";

test("check 8: a one-minute session completes with two distractions and adds one focus minute", async () => {
    const services = await renderApp("/pomodoro");
    await pressButton("Timer settings");
    await pressButton(/^Focus.*, 25 min$/);
    await fillFields({ Minutes: "1" });
    await pressButton("Save");
    await pressButton("Close");

    await pressButton("Start focus");
    await pressButton("Distracted, 0");
    await pressButton("Distracted, 1");
    await advanceTime(services, MINUTE_MS);

    expect(screen.getByRole("button", { name: "09:00, Focus, 1 min, 2 distractions" })).toBeOnTheScreen();

    await pressButton("Back");

    expect(await screen.findByLabelText("Focus, 1 min")).toBeOnTheScreen();
});
