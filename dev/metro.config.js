const { getDefaultConfig } = require("expo/metro-config");
const frontendConfig = require("../frontend/metro.config");

const config = getDefaultConfig(__dirname);

// Modules must load in the same order as in a release.
config.transformer.getTransformOptions = frontendConfig.transformer.getTransformOptions;

module.exports = config;
