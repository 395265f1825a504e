const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// pdf.js's packed character maps ship as assets, so they stay out of the JavaScript bundle.
config.resolver.assetExts.push("bcmap");

module.exports = config;
