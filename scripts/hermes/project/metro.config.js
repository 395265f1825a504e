const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, "../../..")];
config.resolver.resolveRequest = (context, moduleName, platform) =>
  moduleName === "hermes-program"
    ? { type: "sourceFile", filePath: process.env.HERMES_PROGRAM_PATH }
    : context.resolveRequest(context, moduleName, platform);

module.exports = config;
