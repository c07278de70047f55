const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const DRAWABLE_DIRECTORY = 'app/src/main/res/drawable-xxxhdpi';

/** Adds the `smallIcon` drawable of services/device/notifier.ts. Notifee has no config plugin. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, DRAWABLE_DIRECTORY);
      await fs.mkdir(directory, { recursive: true });
      await fs.copyFile(image, path.join(directory, 'notification_icon.png'));
      return modConfig;
    },
  ]);
};
