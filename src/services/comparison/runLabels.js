import { formatDriverName } from "../../utils/formatting";
import {
  formatSetupValue,
  listSetupChanges,
  listSetupFields,
  summarizeSetupChanges,
  UNSET_TEXT,
} from "../setups/setupValues";
import { formatTrackName } from "../tracks/trackTexts";

const hasDifference = (runs, getValue) => new Set(runs.map(getValue)).size > 1;

/** Names the run's value of each setting in which another run of its vehicle differs. */
const listSetupTexts = (run, vehicleRuns) => {
  if (run.setup.isUnknown)
    return vehicleRuns.some(({ setup }) => !setup.isUnknown) ? ["Setup unknown"] : [];

  const changedKeys = vehicleRuns
    .flatMap(({ setup }) => listSetupChanges(setup, run.setup))
    .map(({ key }) => key);
  return listSetupFields(run.setup)
    .filter(({ key }) => changedKeys.includes(key))
    .map((field) => `${field.label} ${formatSetupValue(run.setup, field, UNSET_TEXT)}`);
};

/**
 * Returns for each run what sets it apart, such as "Launch power 32%, Pinion 23T and 1 more", or ""
 * where nothing does. A label can name a setup or a track, so it is never part of a shared image.
 */
export const listRunLabels = (runs) => {
  const hasSeveralVehicles = hasDifference(runs, (run) => run.vehicleId);
  const hasSeveralTracks = hasDifference(
    runs.filter((run) => run.track),
    (run) => run.track.id,
  );
  return runs.map((run) => {
    const vehicleRuns = runs.filter(({ vehicleId }) => vehicleId === run.vehicleId);
    const hasSeveralDrivers = hasDifference(vehicleRuns, ({ driverId }) => driverId);
    const texts = [
      hasSeveralVehicles && run.vehicle.name,
      ...listSetupTexts(run, vehicleRuns),
      hasSeveralDrivers && formatDriverName(run.driver),
      hasSeveralTracks && run.track && formatTrackName(run.track),
    ].filter(Boolean);
    return summarizeSetupChanges(texts.map((text) => ({ text })));
  });
};
