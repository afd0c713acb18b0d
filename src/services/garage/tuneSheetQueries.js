import { pairs } from "d3-array";
import { getSetupValue, listChangedFields } from "../setups/setupValues";
import { getBestRun } from "../storage/personalBests";
import { getSetup } from "../storage/setupRepository";
import { getVehicle, listNewestSetups, listVehicles } from "../storage/vehicleRepository";

const SEARCHED_SETUP_COUNT = 12;
const MAX_RECENT_FIELD_COUNT = 4;

/**
 * @typedef {object} TuneSheet
 * @property {object} vehicle With its current `setup`.
 * @property {{ field: object, previousValue: number | string | null }[]} recentChanges The most
 *   recently changed visible fields, newest first, each with its value before that change.
 * @property {import("../setups/setupTypes").Setup | null} bestSetup Of the quickest counted pass,
 *   or else of the fastest Speed Run.
 * @property {object[]} otherVehicles Each with its `setup`, as sources to copy settings from.
 */

/** `setups` is ordered newest first. */
const listRecentChanges = (setups) => {
  const changesByKey = new Map();
  for (const [setup, previousSetup] of pairs(setups)) {
    for (const field of listChangedFields(previousSetup, setup)) {
      if (!field.isHidden && !changesByKey.has(field.key))
        changesByKey.set(field.key, { field, previousValue: getSetupValue(previousSetup, field) });
    }
  }
  return [...changesByKey.values()].slice(0, MAX_RECENT_FIELD_COUNT);
};

/** @returns {Promise<TuneSheet>} */
export const getTuneSheet = async (reader, vehicleId) => {
  const vehicle = await getVehicle(reader, vehicleId);
  const bestRun =
    (await getBestRun(reader, { vehicleId, mode: "drag" })) ??
    (await getBestRun(reader, { vehicleId, mode: "speedRun" }));
  return {
    vehicle,
    recentChanges: listRecentChanges(await listNewestSetups(reader, vehicle, SEARCHED_SETUP_COUNT)),
    bestSetup: bestRun && (await getSetup(reader, bestRun.setupSnapshotId)),
    otherVehicles: (await listVehicles(reader)).filter(({ id }) => id !== vehicleId),
  };
};
