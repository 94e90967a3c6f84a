export const TIME_ZONES = ["Asia/Shanghai", "Europe/Berlin", "America/Los_Angeles"];

/** Sets the zone of Date and Intl until the end of the current test. Tests start in UTC. */
export function setTimeZone(timeZone: string) {
    (globalThis as unknown as { setProcessTimeZone(timeZone: string): void }).setProcessTimeZone(timeZone);
}
