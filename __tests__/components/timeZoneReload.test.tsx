import { TimeZoneReloader } from "@/components/shell/TimeZoneReloader";
import { advanceTime, renderApp, returnToForeground } from "@/test/renderApp";
import { createTestServices, type TestServices } from "@/test/services";
import { fillFields, pressButton } from "@/test/userActions";

async function renderWithReloader(url: string) {
    const reloadApp = jest.fn();
    const services = await createTestServices();
    await renderApp(url, services, <TimeZoneReloader launchTimeZone="UTC" reloadApp={reloadApp} />);
    return { services, reloadApp };
}

function changeTimeZone(services: TestServices) {
    services.clock.timeZone = "Asia/Shanghai";
    return advanceTime(services, 0);
}

test("the app does not reload while the zone is unchanged", async () => {
    const { services, reloadApp } = await renderWithReloader("/search");

    await returnToForeground(services);

    expect(reloadApp).not.toHaveBeenCalled();
});

test("a zone change reloads the app", async () => {
    const { services, reloadApp } = await renderWithReloader("/search");

    await changeTimeZone(services);

    expect(reloadApp).toHaveBeenCalledTimes(1);
});

test("the reload waits until no input holds text", async () => {
    const { services, reloadApp } = await renderWithReloader("/search");
    await fillFields({ Search: "budget" });

    await changeTimeZone(services);
    expect(reloadApp).not.toHaveBeenCalled();

    await pressButton("Clear");
    expect(reloadApp).toHaveBeenCalledTimes(1);
});

test("the reload waits for the foreground", async () => {
    const { services, reloadApp } = await renderWithReloader("/search");
    services.device.enterBackground();

    await changeTimeZone(services);
    expect(reloadApp).not.toHaveBeenCalled();

    await returnToForeground(services);
    expect(reloadApp).toHaveBeenCalledTimes(1);
});
