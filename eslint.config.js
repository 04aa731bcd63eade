const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const DEV_IMPORTS = {
    group: ["**/dev/**", "@kinvass/dev", "@kinvass/dev/**"],
    message: "Production code must not import from dev/.",
};

/** Builds the rule that forbids `directories` to import from `forbiddenDirectories`. */
const restrictLayerImports = (directories, forbiddenDirectories) => ({
    files: directories.map((directory) => `frontend/src/${directory}/**`),
    ignores: ["**/*.test.js"],
    rules: {
        "no-restricted-imports": [
            "error",
            {
                patterns: [
                    DEV_IMPORTS,
                    {
                        regex: `^(\\.\\./)+(${forbiddenDirectories.join("|")})(/|$)`,
                        message: "Imports point one way: screens, hooks, store, api, utils.",
                    },
                ],
            },
        ],
    },
});

module.exports = defineConfig([
    { ignores: ["**/build/", "**/.expo/", "backend/", "**/*.d.ts"] },
    expoConfig,
    {
        rules: {
            "import/no-named-as-default-member": "off",
            "import/order": [
                "error",
                {
                    groups: [["builtin", "external"], "parent", ["sibling", "index"]],
                    alphabetize: { order: "asc", caseInsensitive: true },
                },
            ],
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
        },
    },
    {
        files: ["frontend/**"],
        ignores: ["**/*.test.js"],
        rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS] }] },
    },
    restrictLayerImports(["screens"], ["services"]),
    restrictLayerImports(["hooks"], ["screens", "services"]),
    restrictLayerImports(["components"], ["screens", "store", "api", "services"]),
    restrictLayerImports(["store"], ["screens", "hooks", "components", "services"]),
    restrictLayerImports(["api"], ["screens", "hooks", "components", "store", "services"]),
    restrictLayerImports(["utils"], ["screens", "hooks", "components", "store", "api", "services"]),
    {
        files: ["**/*.test.js", "dev/testing/**"],
        languageOptions: { globals: { ...globals.jest, ...globals.node } },
    },
    {
        files: ["**/*.config.js", "dev/scripts/**", "e2e/**"],
        languageOptions: { globals: globals.node },
    },
    // Playwright fixtures must destructure their first parameter, and their `use` is not React's.
    {
        files: ["e2e/**"],
        rules: { "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
    },
]);
