// A test's `process.env` is a copy, and Node changes zone only when the real one changes.
const base = require(require('jest-expo/ios/jest-preset').testEnvironment);

module.exports = class TimeZoneEnvironment extends base {
  original = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    if (this.original === undefined) delete process.env.TZ;
    else process.env.TZ = this.original;
    await super.teardown();
  }
};
