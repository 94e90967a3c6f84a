import { MINUTE_MS } from "@/constants/time";
import { advanceTime, renderApp } from "@/test/renderApp";
import { fillFields, pressButton, selectDateTime, selectPickerOption } from "@/test/userActions";

/** The clock stands at 09:00. */
async function createEventWithReminder() {
    const services = await renderApp("/calendar");
    await pressButton("New event");
    await fillFields({ Title: "Supplier call" });
    await selectDateTime(/^Starts, time/, "2027-03-12T09:06");
    await selectPickerOption("Reminder", "5 min before");
    await pressButton("Save");
    return services;
}

test("check 6: a reminder 5 minutes before a start 6 minutes away arrives with sound after 1 minute", async () => {
    const services = await createEventWithReminder();

    await advanceTime(services, MINUTE_MS);

    expect(services.notifier.deliveredNotifications).toMatchObject([
        { title: "Supplier call", sound: true, fireAt: "2027-03-12T09:01:00.000Z" },
    ]);
});

test("check 7: no notification arrives for an event that is deleted before its reminder", async () => {
    const services = await createEventWithReminder();

    await pressButton(/^Supplier call, 09:06/);
    await pressButton("Delete");
    await advanceTime(services, 10 * MINUTE_MS);

    expect(services.notifier.deliveredNotifications).toEqual([]);
});
