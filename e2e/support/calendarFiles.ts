import type { AppDriver } from "./app";

/** Presses the button that opens the file picker, and picks a file that contains `text`. */
export async function chooseCalendarFile(app: AppDriver, buttonName: string, text: string, name = "Work.ics") {
    const fileChooser = app.page.waitForEvent("filechooser");
    await app.pressButton(buttonName);
    await (await fileChooser).setFiles({ name, mimeType: "text/calendar", buffer: Buffer.from(text) });
}
