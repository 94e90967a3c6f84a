import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

let projectDirectory;

function readOutput(relativePath) {
    return readFileSync(join(projectDirectory, relativePath), "utf8");
}

// Prebuild runs on a copy, so that it cannot replace a developer's own ios/ and android/ directories.
beforeAll(() => {
    projectDirectory = mkdtempSync(join(tmpdir(), "worthwhile-prebuild-"));
    for (const path of ["app.json", "package.json", "plugins", "assets/images"]) {
        cpSync(path, join(projectDirectory, path), { recursive: true });
    }
    symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"), "junction");
    execFileSync(process.execPath, [resolve("node_modules/expo/bin/cli"), "prebuild", "--no-install"], {
        cwd: projectDirectory,
        env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
        stdio: "pipe",
    });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test("Android backup is off", () => {
    expect(readOutput(MANIFEST_PATH)).toContain('android:allowBackup="false"');
});

test("the Android manifest names the data extraction rules", () => {
    expect(readOutput(MANIFEST_PATH)).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

test.each(["cloud-backup", "device-transfer"])("Android's %s excludes the directory of the database", (section) => {
    expect(readOutput("android/app/src/main/res/xml/data_extraction_rules.xml")).toMatch(
        new RegExp(`<${section}>.*<exclude domain="file" path="." />.*</${section}>`),
    );
});

test("the Android manifest grants only the permissions in use", () => {
    const grantedPermissions = readOutput(MANIFEST_PATH)
        .match(/<uses-permission [^>]*>/g)
        .filter((tag) => !tag.includes('tools:node="remove"'))
        .map((tag) => /permission\.(\w+)/.exec(tag)[1]);

    expect(grantedPermissions).toEqual(["INTERNET", "POST_NOTIFICATIONS", "SCHEDULE_EXACT_ALARM", "VIBRATE"]);
});

test("iOS excludes the database directory from backup before React Native starts", () => {
    expect(readOutput("ios/Worthwhile/AppDelegate.swift")).toMatch(
        /"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
});

test("Gradle knows Notifee's local repository", () => {
    expect(readOutput("android/gradle.properties")).toContain("@notifee/react-native/android/libs");
});

test("the notification icon is an Android drawable", () => {
    expect(existsSync(join(projectDirectory, "android/app/src/main/res/drawable-xxxhdpi/notification_icon.png"))).toBe(
        true,
    );
});
