module.exports = {
    presets: ["babel-preset-expo"],
    // The plugin keeps unused Paper components out of the bundle.
    env: { production: { plugins: ["react-native-paper/babel"] } },
};
