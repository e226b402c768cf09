const slovakStrings = require('./assets/locales/sk.json');

/** The Expo CLI sets NODE_ENV to `production` whenever it makes a release bundle, also under Gradle and Xcode. */
function assertReleaseApiUrl({ NODE_ENV, EXPO_PUBLIC_API_URL = '' }) {
  if (NODE_ENV === 'production' && !/^https:\/\/[^\s/]+\S*$/.test(EXPO_PUBLIC_API_URL)) {
    throw new Error(
      `A release build requires an https:// address in EXPO_PUBLIC_API_URL, found "${EXPO_PUBLIC_API_URL}".`,
    );
  }
}

/**
 * Extends `app.json` with the Slovak purpose strings as the Info.plist defaults.
 * @param {import('expo/config').ConfigContext} context
 */
module.exports = ({ config }) => {
  assertReleaseApiUrl(process.env);
  const purposeStrings = Object.entries(slovakStrings.ios).filter(([key]) => key.endsWith('UsageDescription'));
  const infoPlist = { ...config.ios?.infoPlist, ...Object.fromEntries(purposeStrings) };
  return { ...config, ios: { ...config.ios, infoPlist } };
};
