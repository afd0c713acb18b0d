// Expo's template signs release builds with the debug key, which is public. With this plugin they
// take the upload key from Gradle properties, and fail to build without it.
const { withAppBuildGradle } = require("expo/config-plugins");

// Appended, so that it overrides the template's setting however the template words it.
const RELEASE_SIGNING = `
android {
    signingConfigs {
        upload {
            if (project.hasProperty('SLIPLINE_UPLOAD_STORE_FILE')) {
                storeFile file(SLIPLINE_UPLOAD_STORE_FILE)
                storePassword SLIPLINE_UPLOAD_STORE_PASSWORD
                keyAlias SLIPLINE_UPLOAD_KEY_ALIAS
                keyPassword SLIPLINE_UPLOAD_KEY_PASSWORD
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.upload
        }
    }
}
`;

const addReleaseSigning = (config) => {
  if (!config.modResults.contents.includes(RELEASE_SIGNING))
    config.modResults.contents += RELEASE_SIGNING;
  return config;
};

module.exports = (config) => withAppBuildGradle(config, addReleaseSigning);
