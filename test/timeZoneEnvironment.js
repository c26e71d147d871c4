const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone`. A test cannot set `process.env.TZ` itself, because Jest gives it
 * a copy of `process`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
