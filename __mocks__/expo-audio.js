module.exports = require('../dev/jest/expo-audio');
