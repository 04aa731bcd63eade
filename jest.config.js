const expoPreset = require("jest-expo/jest-preset");

// These packages publish ES modules, which Jest must transform.
const ES_MODULE_PACKAGES = ["@exodus/bytes", "@shopify/flash-list", "immer", "react-redux"];

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const createProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/frontend", "<rootDir>/dev"],
    testMatch: ["**/*.test.js"],
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setupJest.js"],
    transformIgnorePatterns: [
        `${expoIgnorePattern}(?!(${ES_MODULE_PACKAGES.join("|")}))`,
        ...otherIgnorePatterns,
    ],
});

module.exports = {
    projects: ["ios", "android"].map(createProject),
    testTimeout: 60_000,
    // Each test file loads the whole app, and Node retains that memory until the worker exits.
    workerIdleMemoryLimit: "1GB",
};
