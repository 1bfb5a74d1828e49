const { expo } = require('../app.json');

// Native builds read ../app.json. Metro needs only the identity of the app that it serves.
const { name, slug, version, scheme, userInterfaceStyle, platforms, ios, android } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
