// Android recreates the activity for each change that it does not declare. That remounts the app
// and shuts down expo-speech's engine, which stays silent until the process restarts.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// A change of language is reported as both `locale` and `layoutDirection`.
const CONFIG_CHANGES = ["fontScale", "density", "locale", "layoutDirection"];

const addConfigChanges = (config) => {
  const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
  const declaredChanges = attributes["android:configChanges"].split("|");
  attributes["android:configChanges"] = [...new Set([...declaredChanges, ...CONFIG_CHANGES])].join(
    "|",
  );
  return config;
};

module.exports = (config) => withAndroidManifest(config, addConfigChanges);
