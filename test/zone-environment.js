const { TestEnvironment } = require('jest-environment-node')

/** Runs a test file in its project's zone. A test can call `setTimeZone` to use another until it ends. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context)
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone
    // A test's own `process.env` is a copy, and only the real one changes the zone.
    this.global.setTimeZone = timeZone => process.env.TZ = timeZone
  }

  handleTestEvent({ name }) {
    if (name === 'setup' || name === 'test_done')
      process.env.TZ = this.timeZone
  }
}
