const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Imports run from left to right only. */
const LAYERS = ["app", "components", "hooks", "contexts", "api", "utils", "constants"];
const TEST_FILES = ["__tests__/**", "test/**", "e2e/**"];

const BARREL_IMPORTS = ["phosphor-react-native", "date-fns", "validator", "chrono-node"].map((name) => ({
    name,
    allowTypeImports: true,
    message: "Import the single module; Metro bundles everything that a barrel exports.",
}));
const UNSHIPPED_IMPORTS = {
    group: ["@/dev/*", "@/test/*", "@/bench/*", "@/e2e/*", "@/scripts/*"],
    message: "Shipped code must not import development code.",
};
const ADAPTER_IMPORTS = { group: ["@/api/adapters/*"], message: "Only entry points import adapters." };
const PARENT_IMPORTS = { group: ["../*"], message: "Use the @/ alias outside the current directory." };
const FRAMEWORK_IMPORTS = { regex: "^(react|expo|@react-native)", message: "utils/ has no React or Expo dependency." };

function restrictImports(patterns) {
    return { "no-restricted-imports": ["error", { paths: BARREL_IMPORTS, patterns }] };
}

function createLayerConfig(layer, layerIndex) {
    const upwardImports = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
        group: [`@/${upperLayer}/*`],
        message: `${layer}/ must not import ${upperLayer}/.`,
    }));
    const frameworkImports = layer === "utils" ? [FRAMEWORK_IMPORTS] : [];
    return {
        files: [`${layer}/**`],
        rules: restrictImports([
            UNSHIPPED_IMPORTS,
            ADAPTER_IMPORTS,
            PARENT_IMPORTS,
            ...upwardImports,
            ...frameworkImports,
        ]),
    };
}

module.exports = defineConfig([
    globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/", "test-results/"]),
    expoConfig,
    {
        rules: {
            ...restrictImports([]),
            curly: ["error", "multi-line"],
            eqeqeq: "error",
            "no-nested-ternary": "error",
            "import/order": [
                "error",
                {
                    groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
                    pathGroups: [{ pattern: "@/**", group: "internal" }],
                    "newlines-between": "always",
                    alphabetize: { order: "asc", caseInsensitive: true },
                },
            ],
            // These rules parse every imported package to repeat checks that tsc makes.
            "import/namespace": "off",
            "import/default": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
    {
        files: ["**/*.ts", "**/*.tsx"],
        rules: {
            "@typescript-eslint/consistent-type-imports": "error",
            "@typescript-eslint/no-explicit-any": "error",
        },
    },
    {
        files: ["**/*.ts", "**/*.tsx"],
        ignores: TEST_FILES,
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "@typescript-eslint/no-non-null-assertion": "error",
        },
    },
    ...LAYERS.map(createLayerConfig),
    { files: ["index.tsx"], rules: restrictImports([UNSHIPPED_IMPORTS]) },
    { files: ["App.tsx"], rules: restrictImports([UNSHIPPED_IMPORTS, ADAPTER_IMPORTS]) },
    {
        files: ["app/**", "components/**", "hooks/**", "api/**", "utils/**"],
        ignores: ["api/adapters/systemClock.ts"],
        rules: {
            "no-restricted-syntax": [
                "error",
                { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Define colours in constants/." },
                { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: "Read services.clock." },
                {
                    selector: "MemberExpression[object.name='Date'][property.name='now']",
                    message: "Read services.clock.",
                },
            ],
        },
    },
]);
