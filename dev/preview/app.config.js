const { name, slug, scheme, extra } = require('@cocuyo/mobile/baseConfig');

/** @type {import('expo/config').ExpoConfig} */
module.exports = { name, slug, scheme, extra, platforms: ['web'] };
