const baseConfig = require('./baseConfig');
const skipAutomaticPlugin = require('./plugins/skipAutomaticPlugin');

const { apiBaseUrl = '' } = baseConfig.extra;
if (!URL.canParse(apiBaseUrl) || new URL(apiBaseUrl).protocol !== 'https:') {
  throw new Error(`API_BASE_URL must be an https URL in a release build, received "${apiBaseUrl}"`);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...baseConfig,
  ios: {
    ...baseConfig.ios,
    infoPlist: {
      ...baseConfig.ios.infoPlist,
      // Expo's default allows plain http to local addresses, which only a development build needs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    },
  },
  // npm hoists dev/mobile's expo-dev-client to where this workspace can resolve it.
  plugins: [...baseConfig.plugins, skipAutomaticPlugin('expo-dev-client')],
};
