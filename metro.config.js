const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./src/global.css",
  // Phones would otherwise get a 14 px rem, and the browser 16.
  inlineRem: 16,
});
