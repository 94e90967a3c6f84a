const { readFileSync } = require("node:fs");

const withAndroidResource = require("./withAndroidResource");

/** Adds the status-bar icon that Android requires for a notification. */
module.exports = function withNotificationIcon(config) {
    const icon = readFileSync(require.resolve("../assets/images/notificationIcon.png"));
    return withAndroidResource(config, "drawable-xxxhdpi/notification_icon.png", icon);
};
