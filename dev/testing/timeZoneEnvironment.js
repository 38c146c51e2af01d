const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

/** A Jest environment with a global `setTimeZone(name)`. A test's own `process.env` is a copy that Date ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
