const { withDangerousMod } = require("expo/config-plugins");
const { mkdirSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");

/** Writes `content` to `resourcePath`, which is relative to the Android project's res directory. */
module.exports = function withAndroidResource(config, resourcePath, content) {
    return withDangerousMod(config, [
        "android",
        (modConfig) => {
            const filePath = join(modConfig.modRequest.platformProjectRoot, "app/src/main/res", resourcePath);
            mkdirSync(dirname(filePath), { recursive: true });
            writeFileSync(filePath, content);
            return modConfig;
        },
    ]);
};
