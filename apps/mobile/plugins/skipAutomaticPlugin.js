const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Prebuild applies the plugins of some Expo packages whenever they are installed, unless a plugin
 * of that name has already run. Returns such a plugin, which changes nothing.
 */
module.exports = function skipAutomaticPlugin(packageName) {
  return createRunOncePlugin((config) => config, packageName);
};
