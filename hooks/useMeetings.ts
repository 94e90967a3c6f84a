import type { UseQueryResult } from "@tanstack/react-query";

import { deleteMeetingLog, listMeetingLogs, listMeetingTotals, logMeeting, restoreMeetingLog } from "@/api/meetingLogs";
import {
    discardMeetingTimer,
    finishMeetingTimer,
    getMeetingTimer,
    pauseMeetingTimer,
    restoreMeetingTimer,
    startMeetingTimer,
    updateMeetingSetup,
} from "@/api/meetingTimer";
import type { MeetingInput, MeetingLog, MeetingSetup, MeetingTimer, MeetingTotal } from "@/utils/meetingCost";

import { createQueryKey } from "./queryKeys";
import { type PagedQuery, usePagedRead, useRead } from "./useRead";
import { useUndoableDelete, useWrite, type Write } from "./useWrite";

export function useMeetingLogs(): PagedQuery<MeetingLog> {
    return usePagedRead(createQueryKey(["meetingLogs"], "list"), listMeetingLogs);
}

export function useMeetingTotals(): UseQueryResult<MeetingTotal[]> {
    return useRead(createQueryKey(["meetingLogs"], "totals"), listMeetingTotals);
}

export function useLogMeeting(): Write<MeetingInput, MeetingLog> {
    return useWrite(logMeeting, ["meetingLogs"]);
}

export function useDeleteMeetingLog(): Write<string, MeetingLog | undefined> {
    return useUndoableDelete({
        deleteRecord: deleteMeetingLog,
        restoreRecord: restoreMeetingLog,
        changedResources: ["meetingLogs"],
        messageKey: "meetingCost.log.deleted",
    });
}

export function useMeetingTimer(): UseQueryResult<MeetingTimer | null> {
    return useRead(createQueryKey(["meetingTimer"], "current"), getMeetingTimer);
}

export function useStartMeetingTimer(): Write<MeetingSetup> {
    return useWrite(startMeetingTimer, ["meetingTimer"]);
}

export function usePauseMeetingTimer(): Write {
    return useWrite(pauseMeetingTimer, ["meetingTimer"]);
}

export function useUpdateMeetingSetup(): Write<MeetingSetup> {
    return useWrite(updateMeetingSetup, ["meetingTimer"]);
}

export function useFinishMeetingTimer(): Write {
    return useWrite(finishMeetingTimer, ["meetingTimer", "meetingLogs"]);
}

export function useDiscardMeetingTimer(): Write<void, MeetingTimer | undefined> {
    return useUndoableDelete({
        deleteRecord: discardMeetingTimer,
        restoreRecord: restoreMeetingTimer,
        changedResources: ["meetingTimer"],
        messageKey: "meetingCost.timer.discarded",
    });
}
