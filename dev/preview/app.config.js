const { name, slug, scheme, extra } = require('@cocuyo/mobile/app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = { name, slug, scheme, extra, platforms: ['web'] };
