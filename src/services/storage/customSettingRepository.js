import { MAX_CUSTOM_SETTING_COUNT } from "../../constants/setupFields";
import { CodedError } from "../../utils/CodedError";
import {
  buildSettingId,
  buildSettingKey,
  hasFieldWithLabel,
  numberRepeatedLabels,
} from "../setups/customSettings";
import { createRecord, getRecord, selectRecords, updateRecord } from "./records";
import { CUSTOM_SETTINGS } from "./tables";

/** Returns the vehicle's settings, hidden ones included, oldest first. */
export const listCustomSettings = async (reader, vehicleId) =>
  numberRepeatedLabels(
    await selectRecords(reader, CUSTOM_SETTINGS, "WHERE vehicleId = ? ORDER BY createdAt, rowid", [
      vehicleId,
    ]),
  );

const assertBelowLimit = (settings) => {
  const visibleCount = settings.filter((setting) => !setting.isHidden).length;
  if (visibleCount >= MAX_CUSTOM_SETTING_COUNT) {
    throw new CodedError(
      "tooManySettings",
      `visibleCount=${visibleCount} has reached MAX_CUSTOM_SETTING_COUNT=${MAX_CUSTOM_SETTING_COUNT}`,
    );
  }
};

/** `definitions` holds { type, label, groupKey, unit, step }. Returns the new settings. */
export const createCustomSettings = async (transaction, { vehicleId, definitions }) => {
  const settings = await listCustomSettings(transaction, vehicleId);
  const existingCount = settings.length;
  for (const { type, label, groupKey, unit, step } of definitions) {
    assertBelowLimit(settings);
    if (hasFieldWithLabel(settings, label))
      throw new CodedError(
        "duplicateSetting",
        `vehicleId=${vehicleId} has a setting with the same label`,
      );
    const key = buildSettingKey({ type, unit, label }, settings);
    const id = buildSettingId({ vehicleId, key });
    const fields = { id, vehicleId, key, type, label, groupKey, unit, step };
    settings.push(await createRecord(transaction, CUSTOM_SETTINGS, fields));
  }
  return settings.slice(existingCount);
};

/** Omitted fields keep their value. Snapshots are untouched, because they refer to the key. */
export const updateCustomSetting = async (
  transaction,
  { id, label, groupKey, unit, step, isHidden },
) => {
  const setting = await getRecord(transaction, CUSTOM_SETTINGS, id);
  if (setting.isHidden && isHidden === false)
    assertBelowLimit(await listCustomSettings(transaction, setting.vehicleId));
  await updateRecord(transaction, CUSTOM_SETTINGS, id, { label, groupKey, unit, step, isHidden });
};
