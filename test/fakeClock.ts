import type { Clock } from "@/api/services";

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
    private timestamp: number;
    private readonly listeners: (() => Promise<void>)[] = [];

    constructor(
        startTime: string,
        public timeZone: string,
    ) {
        this.timestamp = Date.parse(startTime);
    }

    getCurrentTime = () => new Date(this.timestamp);

    getTimeZone = () => this.timeZone;

    subscribeToChanges(listener: () => Promise<void>) {
        this.listeners.push(listener);
    }

    /** Resolves after the notifications that became due have been delivered. */
    async advanceTime(durationMs: number) {
        this.timestamp += durationMs;
        for (const listener of this.listeners) await listener();
    }

    /** `time` is ISO 8601; without an offset it is local time. */
    setTime(time: string) {
        return this.advanceTime(Date.parse(time) - this.timestamp);
    }
}
