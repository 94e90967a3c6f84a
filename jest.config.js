const iosPreset = require("jest-expo/ios/jest-preset");

const UNTRANSPILED_PACKAGES = [
    "react-native",
    "@react-native",
    "expo",
    "@expo",
    "standard-navigation",
    "@gorhom",
    "@notifee",
    "@shopify/flash-list",
    "gifted-charts-core",
    "phosphor-react-native",
    "nanoid",
];
const MODULE_ALIASES = {
    "^@/(.*)$": "<rootDir>/$1",
    // Jest 29 misreads the wildcard exports of chrono-node, which Node and Metro resolve.
    "^chrono-node/(.*)$": "<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1",
};
const SETUP_FILES = ["<rootDir>/test/setupHermes.ts", "<rootDir>/test/setupProperties.ts"];

/** Screens and adapters behave differently on each platform, so their tests run on both presets. */
function createPlatformProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ["<rootDir>/__tests__/**/*.test.tsx", "<rootDir>/__tests__/api/adapters/*.test.ts"],
        testEnvironment: "<rootDir>/test/environment.js",
        testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
        resolver: "react-native-worklets/jest/resolver.js",
        moduleNameMapper: {
            ...MODULE_ALIASES,
            // Metro bundles the source as well; the worklets of the CommonJS build capture whole modules.
            "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
            // Takes precedence over the preset, which copies the types-only path of tsconfig.json.
            "^(react-native-country-codes-picker)$": "<rootDir>/node_modules/$1",
        },
        transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
        setupFilesAfterEnv: [...SETUP_FILES, "<rootDir>/test/setupNativeModules.ts"],
    };
}

module.exports = {
    // The first screen test of a cold run transpiles React Native.
    testTimeout: 180_000,
    workerIdleMemoryLimit: "1500MB",
    projects: [
        {
            displayName: "logic",
            testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
            testPathIgnorePatterns: ["/__tests__/api/adapters/"],
            testEnvironment: "<rootDir>/test/environment.js",
            moduleNameMapper: MODULE_ALIASES,
            transform: iosPreset.transform,
            setupFilesAfterEnv: SETUP_FILES,
        },
        createPlatformProject("ios"),
        createPlatformProject("android"),
    ],
};
