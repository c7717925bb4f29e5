const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the zone that its `@time-zone` pragma names. A test cannot set the zone
 * itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas['time-zone'];
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
