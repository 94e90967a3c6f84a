import fc from "fast-check";

import { I18N_INSTANCES } from "@/utils/i18n";
import { countMicroBreakSlots, limitNotifications } from "@/utils/notifications";

const { t } = I18N_INSTANCES.en;

function buildHourlyNotifications(kind, count, firstFireAt) {
    return Array.from({ length: count }, (_, index) => ({
        id: `${kind}-${index}`,
        fireAt: new Date(Date.parse(firstFireAt) + index * 3_600_000).toISOString(),
        target: { kind },
    }));
}

function countKind(notifications, kind) {
    return notifications.filter(({ target }) => target.kind === kind).length;
}

test.each([
    [30, 20, { event: 30, microBreak: 20, overflow: 0 }],
    [51, 0, { event: 49, microBreak: 0, overflow: 1 }],
    [60, 60, { event: 39, microBreak: 10, overflow: 1 }],
    [5, 60, { event: 5, microBreak: 44, overflow: 1 }],
    [60, 3, { event: 46, microBreak: 3, overflow: 1 }],
])("%d reminders and %d micro-breaks share 50 slots as %j", (eventCount, breakCount, expectedCounts) => {
    const candidates = [
        ...buildHourlyNotifications("event", eventCount, "2027-04-01T00:00Z"),
        ...buildHourlyNotifications("microBreak", breakCount, "2027-03-01T00:00Z"),
    ];

    const selected = limitNotifications(candidates, 50, t);

    expect({
        event: countKind(selected, "event"),
        microBreak: countKind(selected, "microBreak"),
        overflow: countKind(selected, "overflow"),
    }).toEqual(expectedCounts);
});

test("the request to open the app fires in place of the first omitted notification", () => {
    const candidates = buildHourlyNotifications("event", 5, "2027-03-01T00:00Z").reverse();

    expect(limitNotifications(candidates, 3, t)).toMatchObject([
        { id: "event-0" },
        { id: "event-1" },
        { title: "Keep your reminders coming", fireAt: "2027-03-01T02:00:00.000Z" },
    ]);
});

test("micro-breaks beyond their slots and one more do not change the selection", () => {
    const allBreaks = buildHourlyNotifications("microBreak", 60, "2027-03-01T00:30Z");
    fc.assert(
        fc.property(fc.nat(60), fc.nat(50), (eventCount, limit) => {
            const events = buildHourlyNotifications("event", eventCount, "2027-03-01T00:00Z");
            const firstBreaks = allBreaks.slice(0, countMicroBreakSlots(limit, eventCount) + 1);

            expect(limitNotifications([...events, ...firstBreaks], limit, t)).toEqual(
                limitNotifications([...events, ...allBreaks], limit, t),
            );
        }),
    );
});
