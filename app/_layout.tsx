export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
export { RootLayout as default } from "@/components/shell/RootLayout";

/** Puts Home beneath a screen that a link opens, so that the back button leads there. */
export const unstable_settings = { anchor: "index" };
