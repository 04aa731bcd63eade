const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// With `inlineRequires`, a module is evaluated at the first use of a named import instead of at
// launch. A module that is needed for its side effect must be imported as `import "module"`.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
