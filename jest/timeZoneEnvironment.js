const { TestEnvironment } = require("jest-environment-node");

/**
 * Gives tests `setTimeZone(name)`. Inside Jest's sandbox `process.env` is a copy, so assigning `TZ`
 * there leaves the zone unchanged; this module runs outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
