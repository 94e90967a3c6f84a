import { listMeetingTotals, logMeeting } from "@/api/meetingLogs";
import { finishMeetingTimer, getMeetingTimer, pauseMeetingTimer, startMeetingTimer } from "@/api/meetingTimer";
import { updateSettings } from "@/api/updateSettings";
import { createTestServices } from "@/test/services";

const MEETING = { title: "", attendees: 6, hourlyRate: 50, timesPerYear: 0, minutes: 90 };

let services;

beforeEach(async () => {
    services = await createTestServices();
});

test("totals are kept apart by currency", async () => {
    await logMeeting(services, MEETING);
    await logMeeting(services, MEETING);
    await updateSettings(services, { currency: "EUR" });
    await logMeeting(services, MEETING);

    expect(await listMeetingTotals(services)).toMatchObject([
        { currency: "USD", cost: 900 },
        { currency: "EUR", cost: 450 },
    ]);
});

test.each([0, 501, 2.5])("a meeting of %d attendees is refused", async (attendees) => {
    await expect(logMeeting(services, { ...MEETING, attendees })).rejects.toThrow(/attendees/);
});

describe("a timer started at 09:00", () => {
    beforeEach(() => startMeetingTimer(services, MEETING));

    test("does not count the time that it was paused", async () => {
        await services.clock.setTime("2027-03-12T09:10");
        await pauseMeetingTimer(services);
        await services.clock.setTime("2027-03-12T11:00");
        await startMeetingTimer(services, MEETING);
        await services.clock.setTime("2027-03-12T11:20");

        await finishMeetingTimer(services);

        expect(await listMeetingTotals(services)).toMatchObject([{ minutes: 30, cost: 150 }]);
    });

    test("keeps its currency when the default changes", async () => {
        await updateSettings(services, { currency: "JPY" });

        await finishMeetingTimer(services);

        expect(await listMeetingTotals(services)).toMatchObject([{ currency: "USD" }]);
    });

    test("is logged once when it is finished twice", async () => {
        await Promise.all([finishMeetingTimer(services), finishMeetingTimer(services)]);

        expect(await listMeetingTotals(services)).toMatchObject([{ meetingCount: 1 }]);
    });

    test("keeps running when the log cannot be written", async () => {
        services.connection.failingStatements = /^insert into "meeting_logs"/;

        await expect(finishMeetingTimer(services)).rejects.toThrow();

        expect(await getMeetingTimer(services)).toMatchObject({ runningSince: "2027-03-12T09:00:00.000Z" });
    });

    test("has no negative cost after the clock is set back", async () => {
        await services.clock.setTime("2027-03-12T08:00");

        await finishMeetingTimer(services);

        expect(await listMeetingTotals(services)).toMatchObject([{ cost: 0.08 }]);
    });
});
