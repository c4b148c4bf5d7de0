const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in a zone with daylight saving time. A test cannot set `TZ` from its sandbox. */
module.exports = class NewYorkEnvironment extends TestEnvironment {
  async setup() {
    this.previousTimeZone = process.env.TZ;
    process.env.TZ = 'America/New_York';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
