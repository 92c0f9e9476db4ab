const { version } = require('../package.json');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Sunslot',
  slug: 'sunslot-dev',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: {
    bundler: 'metro',
    output: 'single',
    // Expo reads a relative path from the working directory, not from dev/.
    favicon: require.resolve('../assets/favicon.png'),
  },
};
