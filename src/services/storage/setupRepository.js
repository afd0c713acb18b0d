import { SETUP_FIELDS } from "../../constants/setupFields";
import { selectSetupValues } from "../setups/setupValues";
import { listCustomSettings } from "./customSettingRepository";
import { selectRecords } from "./records";
import { SETUP_SNAPSHOTS } from "./tables";

/**
 * `clauses` is the SQL that follows the table name. When it selects one vehicle's snapshots, passing
 * that vehicle's `settings` saves loading them again.
 *
 * @returns {Promise<import("../setups/setupTypes").Setup[]>}
 */
export const selectSetups = async (reader, clauses, parameters, settings) => {
  const snapshots = await selectRecords(reader, SETUP_SNAPSHOTS, clauses, parameters);
  const settingsByVehicleId = new Map();
  for (const vehicleId of new Set(snapshots.map((snapshot) => snapshot.vehicleId)))
    settingsByVehicleId.set(vehicleId, settings ?? (await listCustomSettings(reader, vehicleId)));
  return snapshots.map((snapshot) => ({
    ...snapshot,
    settings: settingsByVehicleId.get(snapshot.vehicleId),
  }));
};

export const selectFirstSetup = async (reader, clauses, parameters) =>
  (await selectSetups(reader, `${clauses} LIMIT 1`, parameters))[0] ?? null;

export const getSetup = (reader, setupId) => selectFirstSetup(reader, "WHERE id = ?", [setupId]);

/** Returns a Map from id to Setup. `setupIds` may repeat, and `settings` is as for selectSetups. */
export const getSetupsById = async (reader, setupIds, settings) => {
  const setups = await selectSetups(
    reader,
    "WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify([...new Set(setupIds)])],
    settings,
  );
  return new Map(setups.map((setup) => [setup.id, setup]));
};

const VALUE_COLUMNS = [...SETUP_FIELDS.map(({ key }) => key), "customValues"];

/**
 * Returns { condition, parameters } that select, from setupSnapshots, the snapshots for which
 * isSameSetup(setup, snapshot) holds. It is served by the index equalSetups.
 */
export const buildSameSetupFilter = (setup) => {
  if (setup.isUnknown) return { condition: "0", parameters: [] };
  const { customValues, ...builtInValues } = selectSetupValues(setup);
  return {
    condition: ["vehicleId", "isUnknown", ...VALUE_COLUMNS]
      .map((column) => `setupSnapshots.${column} IS ?`)
      .join(" AND "),
    parameters: [setup.vehicleId, 0, ...Object.values(builtInValues), JSON.stringify(customValues)],
  };
};
