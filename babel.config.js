// Read by Jest, which runs from the repository root.
module.exports = { presets: ["babel-preset-expo"] };
