const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// A rem is 16 on the web; phones would otherwise make it 14.
module.exports = withNativeWind(getDefaultConfig(__dirname), { input: './src/app.css', inlineRem: 16 });
