const { withAppBuildGradle } = require('expo/config-plugins');

const RELEASE_SIGNING = `
// Without ANDROID_KEYSTORE_FILE a release is unsigned; it is never signed with the public debug key.
android {
    def keystoreFile = System.getenv('ANDROID_KEYSTORE_FILE')
    signingConfigs {
        release {
            storeFile = keystoreFile ? file(keystoreFile) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = keystoreFile ? signingConfigs.release : null
}
`;

/**
 * Makes Gradle read the release key from the environment at build time.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const buildFile = gradleConfig.modResults;
    if (!buildFile.contents.includes(RELEASE_SIGNING)) buildFile.contents += RELEASE_SIGNING;
    return gradleConfig;
  });
