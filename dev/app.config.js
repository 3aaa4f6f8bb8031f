const { expo } = require('../app.json')

/** Asset paths in the root configuration are relative to the repository root. */
const rebasedConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'))

// Its own identifiers let the development build install beside the production one.
module.exports = {
  ...rebasedConfig,
  name: 'Juxta Dev',
  scheme: 'juxta-dev',
  platforms: [...expo.platforms, 'web'],
  ios: { ...rebasedConfig.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...rebasedConfig.android, package: `${expo.android.package}.dev` },
}
