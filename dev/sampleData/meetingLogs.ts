import { restoreMeetingLog } from "@/api/meetingLogs";
import type { Services } from "@/api/services";
import { calculateMeetingCost } from "@/utils/meetingCost";
import { subHours } from "date-fns/subHours";

const MEETINGS = [
    { title: "Sprint planning", attendees: 6, hourlyRate: 50, minutes: 90, timesPerYear: 26, ageHours: 22 },
    { title: "Budget review", attendees: 8, hourlyRate: 75, minutes: 60, timesPerYear: 12, ageHours: 70 },
    { title: "Supplier call", attendees: 10, hourlyRate: 60, minutes: 30, timesPerYear: 0, ageHours: 190 },
];

export async function insertSampleData(services: Services): Promise<void> {
    for (const { ageHours, ...meeting } of MEETINGS) {
        await restoreMeetingLog(services, {
            ...meeting,
            id: `sample-meeting-${ageHours}`,
            currency: "EUR",
            cost: calculateMeetingCost(meeting.attendees, meeting.hourlyRate, meeting.minutes),
            date: subHours(services.clock.getCurrentTime(), ageHours).toISOString(),
        });
    }
}
