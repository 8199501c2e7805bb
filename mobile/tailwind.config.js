module.exports = {
  content: ['./src/**/*.{ts,tsx}', '../packages/kit/src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset'), require('@pet-social/kit/src/preset').default],
  // The app is dark whatever the system says, which NativeWind allows only in this mode.
  darkMode: 'class',
};
