export type RefusalReason = "notCalendar" | "tooLarge" | "unboundedRule" | "unreadable";

export type SkipReason =
    | "cancelled"
    | "duplicate"
    | "endBeforeStart"
    | "invalidTime"
    | "longNotes"
    | "malformed"
    | "notEvent"
    | "truncatedFile"
    | "unknownTimeZone"
    | "unsupportedRule";

/** Refuses the whole file. */
export class CalendarFileError extends Error {
    constructor(
        readonly reason: RefusalReason,
        message: string,
        /** The title of the event that caused the refusal. */
        readonly eventTitle = "",
    ) {
        super(message);
        this.name = "CalendarFileError";
    }
}

/** Skips one component; the rest of the file is imported. */
export class ComponentError extends Error {
    constructor(
        readonly reason: SkipReason,
        message: string,
    ) {
        super(message);
        this.name = "ComponentError";
    }
}

/** Returns the result of `read`, or that of `recover` if it throws a ComponentError. */
export function catchComponentError<Result>(read: () => Result, recover: (reason: SkipReason) => Result): Result {
    try {
        return read();
    } catch (error) {
        if (error instanceof ComponentError) return recover(error.reason);
        throw error;
    }
}
