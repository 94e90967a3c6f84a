const { AndroidConfig, CodeGenerator, withAndroidManifest, withAppDelegate } = require("expo/config-plugins");

const withAndroidResource = require("./withAndroidResource");

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
    .map((domain) => `<exclude domain="${domain}" path="." />`)
    .join("");
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>${EXCLUSIONS}</cloud-backup>
    <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;
const ICLOUD_EXCLUSION = `    var databaseDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? databaseDirectory.setResourceValues(resourceValues)`;

/** From Android 12, allowBackup="false" alone no longer stops a device-to-device transfer. */
function withDataExtractionRules(config) {
    const configWithRules = withAndroidResource(config, "xml/data_extraction_rules.xml", DATA_EXTRACTION_RULES);
    return withAndroidManifest(configWithRules, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
        return modConfig;
    });
}

/** mergeContents throws if a new template lacks the anchor, so the exclusion cannot be dropped silently. */
function withICloudExclusion(config) {
    return withAppDelegate(config, (modConfig) => {
        modConfig.modResults.contents = CodeGenerator.mergeContents({
            tag: "exclude-database-from-backup",
            src: modConfig.modResults.contents,
            newSrc: ICLOUD_EXCLUSION,
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: "//",
        }).contents;
        return modConfig;
    });
}

/** Keeps the database out of both systems' backups. */
module.exports = function withoutCloudBackup(config) {
    return withICloudExclusion(withDataExtractionRules(config));
};
