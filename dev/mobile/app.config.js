module.exports = require('@cocuyo/mobile/baseConfig');
