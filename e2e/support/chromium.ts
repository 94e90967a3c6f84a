import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium(): string {
    const directories = (process.env.PATH ?? "").split(delimiter);
    const candidates = directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
    if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable");
    return executablePath;
}
