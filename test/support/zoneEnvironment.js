const { TestEnvironment } = require('jest-environment-node');

/** Lets a test move to another time zone, which only the real `process.env` can do. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Asia/Tokyo');
  }
};
