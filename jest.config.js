const createPlatformProject = require("./jest/platform");
const unitProject = require("./jest/unit");

module.exports = {
  projects: [unitProject, createPlatformProject("ios"), createPlatformProject("android")],
  testTimeout: 120_000,
};
