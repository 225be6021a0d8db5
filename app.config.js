const { version } = require('./package.json');

// The one value to change before signing with your own account. The iOS bundle identifiers, the
// App Group, the iCloud container and the Android package all follow from it.
const APP_ID = 'app.sharecapture';

const SPLASH_COLOR = '#373737';

module.exports = {
  name: 'Share Capture',
  slug: 'share-capture',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: SPLASH_COLOR },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', backgroundColor: SPLASH_COLOR }],
  ],
};
