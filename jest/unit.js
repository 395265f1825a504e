const { ES_MODULE_PACKAGES, PATH_ALIASES } = require("./shared");

/** Pure modules, run in plain Node. */
module.exports = {
  displayName: "unit",
  testEnvironment: "node",
  testMatch: ["<rootDir>/{src,dev,scripts}/**/*.test.ts"],
  testPathIgnorePatterns: ["\\.device\\.test\\.ts$"],
  // The caller gives pdf.js a working `import.meta.url`.
  transform: { "\\.m?[jt]sx?$": ["babel-jest", { caller: { bundler: "jest" } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
  moduleNameMapper: PATH_ALIASES,
  setupFilesAfterEnv: ["<rootDir>/jest/failOnConsole.js"],
};
