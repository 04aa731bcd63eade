const { expo: frontendConfig } = require("../frontend/app.json");

/** Expo resolves asset paths against the project root, which is dev/ here. */
const rebaseAssetPaths = (config) =>
    JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../frontend/assets/'));

// There is no extra.serverUrl: the dev entry derives the address from the development host.
module.exports = {
    ...rebaseAssetPaths(frontendConfig),
    platforms: [...frontendConfig.platforms, "web"],
    web: { output: "single", favicon: "../frontend/assets/icon.png" },
};
