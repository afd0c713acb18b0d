// Android's cloud backup and device transfer copy only what these rules include: expo-sqlite's
// directory. SecureStore (the session token) and AsyncStorage (the account status and the
// entitlement cache) stay behind, so a new phone is signed out and asks the store again.
const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const INCLUDE_DATABASE = '<include domain="file" path="SQLite" />';

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>
  ${INCLUDE_DATABASE}
</full-backup-content>`,
  // Android 12 and later.
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_DATABASE}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_DATABASE}
  </device-transfer>
</data-extraction-rules>`,
};

const writeRules = async (config) => {
  const directory = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(directory, { recursive: true });
  for (const [name, rules] of Object.entries(RULES_BY_RESOURCE_NAME))
    await writeFile(join(directory, `${name}.xml`), `${rules}\n`);
  return config;
};

const referenceRules = (config) => {
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$;
  attributes["android:fullBackupContent"] = "@xml/backup_rules";
  attributes["android:dataExtractionRules"] = "@xml/data_extraction_rules";
  return config;
};

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, referenceRules), ["android", writeRules]);
