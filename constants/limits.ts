export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_AMOUNT = 1e12;
export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_CALENDAR_FILE_MEGABYTES = 25;
export const MAX_BACKUP_FILE_MEGABYTES = 100;
/** iOS keeps 64 pending notifications, and Notifee documents 50 on Android. */
export const MAX_PENDING_NOTIFICATIONS = 50;
export const RATE_TIMEOUT_MS = 8000;
