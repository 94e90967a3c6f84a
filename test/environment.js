const { TestEnvironment } = require("jest-environment-node");

/** A test file sees only a copy of process.env, so the environment exposes a setter for the real TZ variable. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.setProcessTimeZone = (timeZone) => {
            process.env.TZ = timeZone;
        };
        this.global.setProcessTimeZone("UTC");
    }

    handleTestEvent(event) {
        if (event.name === "test_done") this.global.setProcessTimeZone("UTC");
    }
};
