const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// A module then runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A rem is 16 on the web; phones would otherwise make it 14.
module.exports = withNativeWind(config, { input: './src/app.css', inlineRem: 16 });
