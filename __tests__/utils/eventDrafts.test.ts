import { buildEvent } from "@/test/builders/events";
import { setTimeZone, TIME_ZONES } from "@/test/timeZones";
import { convertToAllDay, convertToTimed, getDefaultStart, listReminderOptions } from "@/utils/eventDrafts";

describe.each(TIME_ZONES)("in %s", (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
        ["2027-03-12T00:00", "2027-03-12T10:00"],
        ["2027-03-28T00:00", "2027-03-28T09:00"],
    ])("a new event on the day from %s starts at %s", (day, expectedStart) => {
        expect(getDefaultStart(new Date(day), new Date("2027-03-12T09:50"))).toEqual(new Date(expectedStart));
    });

    test("an event that ends at midnight becomes an all-day event of one day", () => {
        const event = buildEvent({ start: "2027-03-31T22:00", end: "2027-04-01T00:00" });

        expect(convertToAllDay(event)).toEqual({ allDay: true, start: "2027-03-31", end: "2027-03-31" });
    });

    test.each(["2027-03-31T23:00", "2027-04-01T00:00", "2027-04-02T02:00"])(
        "switching all-day on and off restores an event that ends at %s",
        (end) => {
            const event = buildEvent({ start: "2027-03-31T22:00", end });

            expect(event).toMatchObject(convertToTimed(convertToAllDay(event), event));
        },
    );
});

test("the reminder options include an imported offset", () => {
    expect(listReminderOptions(true, [900, null])).toEqual([null, 0, 900, 1440, 2880, 10_080]);
});
