module.exports = require('@cocuyo/mobile/app.config');
