const { ES_MODULE_PACKAGES, PATH_ALIASES } = require("./shared");

const NATIVE_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "expo[^/]*",
  "@expo[^/]*",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
];

/** Screens and device services, run with the Expo preset of `platform`. */
module.exports = function createPlatformProject(platform) {
  const compiledPackages = [...NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join("|");
  const caller = { name: "metro", bundler: "metro", platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,dev}/**/*.test.tsx", "<rootDir>/src/**/*.device.test.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      // As in Metro, the React Compiler runs on the project's code and not on its dependencies.
      "/node_modules/.*\\.m?[jt]sx?$": ["babel-jest", { caller }],
      "\\.m?[jt]sx?$": ["babel-jest", { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${compiledPackages})/)`],
    moduleNameMapper: {
      ...PATH_ALIASES,
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/jest/setUpPlatform.js", "<rootDir>/jest/failOnConsole.js"],
  };
};
