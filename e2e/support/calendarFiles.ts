import type { AppDriver } from "./app";

/** Presses the button that opens the file picker, and picks a file that contains `text`. */
export function chooseCalendarFile(app: AppDriver, buttonName: string, text: string, name = "Work.ics") {
    return app.uploadFile(buttonName, { name, mimeType: "text/calendar", buffer: Buffer.from(text) });
}
