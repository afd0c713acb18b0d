import { format } from "date-fns/format";
import { RUN_MODES, TREE_TYPES } from "../../constants/runs";
import { RUN_TAGS } from "../../constants/runTags";
import { SETUP_FIELDS } from "../../constants/setupFields";
import { MARKS } from "../../constants/timing";
import { SURFACES } from "../../constants/tracks";
import { formatShortResult } from "../headToHead/raceResult";
import { getMeasuredStats, isCountedRun } from "../runs/runResults";
import { findSplit } from "../runs/splits";
import { formatTrackName } from "../tracks/trackTexts";

const createColumn = (header, getValue) => ({ header, getValue });

/** The cell stays a number, so that a negative value is not escaped as a formula. */
const createDecimalColumn = (header, decimalCount, getValue, convertValue = (value) => value) =>
  createColumn(header, (run) => {
    const value = getValue(run);
    return value == null ? null : Number(convertValue(value).toFixed(decimalCount));
  });

const createSecondsColumn = (name, getDurationMs) =>
  createDecimalColumn(`${name} (s)`, 3, getDurationMs, (durationMs) => durationMs / 1000);

/** Returns the CSV columns of a getRunDetails result. `units` is a value of UNIT_SYSTEMS. */
export const listRunColumns = (units) => {
  const createSpeedColumn = (name, getSpeedKmh) =>
    createDecimalColumn(`${name} (${units.speedLabel})`, 2, getSpeedKmh, units.convertSpeed);
  const createLengthColumn = (name, getLengthM) =>
    createDecimalColumn(`${name} (${units.lengthLabel})`, 1, getLengthM, units.convertLength);

  return [
    createColumn("Date", (run) => format(run.startedAt, "yyyy-MM-dd")),
    createColumn("Local time", (run) => format(run.startedAt, "HH:mm:ss")),
    createColumn("Mode", (run) => RUN_MODES[run.mode].label),
    createColumn("Driver", (run) => run.driver.name),
    createColumn("Racing number", (run) => run.driver.racingNumber),
    createColumn("Vehicle", (run) => run.vehicle.name),
    createColumn("Class", (run) => run.vehicle.class),
    createColumn("Data quality", (run) => (run.status === "failed" ? "failed" : run.quality)),
    createColumn("Tree", (run) => TREE_TYPES[run.treeType]?.label),
    createSecondsColumn("Reaction", (run) => run.reactionMs),
    createColumn("Red light", (run) => (run.reactionMs === null ? null : run.redLight)),
    createSecondsColumn("Dial", (run) => run.dialMs),
    ...MARKS.flatMap(({ distanceFt }) => [
      createSecondsColumn(`${distanceFt} ft time`, (run) => findSplit(run, distanceFt)?.elapsedMs),
      createSpeedColumn(`${distanceFt} ft speed`, (run) => findSplit(run, distanceFt)?.speedKmh),
    ]),
    createSpeedColumn("Max speed", (run) => getMeasuredStats(run).maxSpeedKmh),
    createDecimalColumn("Peak acceleration (G)", 2, (run) => getMeasuredStats(run).peakAccelG),
    createLengthColumn("Elevation change", (run) => getMeasuredStats(run).elevationChangeM),
    createLengthColumn("Distance", (run) => getMeasuredStats(run).distanceM),
    createColumn("Head-to-Head result", (run) => run.session && formatShortResult(run.session)),
    ...SETUP_FIELDS.map(({ key, label, csvHeader = label }) =>
      createColumn(csvHeader, (run) => run.setup[key]),
    ),
    createColumn("Setup notes", (run) => run.setup.notes),
    createColumn("Track", (run) => run.track && formatTrackName(run.track)),
    createColumn("Surface", (run) => SURFACES[run.surface]?.label),
    createDecimalColumn(
      `Track temperature (${units.temperatureScale.label})`,
      1,
      (run) => run.trackTemperatureC,
      units.temperatureScale.convertFromCelsius,
    ),
    createSecondsColumn("Track slip ET", (run) => run.beamElapsedMs),
    createColumn("Tags", (run) => run.tags.map((tag) => RUN_TAGS[tag].label).join(", ")),
    createColumn("Counted", isCountedRun),
    createColumn("Run notes", (run) => run.notes),
    createColumn("Run ID", (run) => run.id),
  ];
};
