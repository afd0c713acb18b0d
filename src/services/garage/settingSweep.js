import { greatest, group, groups, mean, pairs, sort } from "d3-array";
import {
  applySetupChanges,
  getSetupValue,
  isNumericField,
  listChangedFields,
  listSetupFields,
} from "../setups/setupValues";
import { compareSetupPasses } from "./setupStatistics";

/**
 * @typedef {object} SweepPoint The comparable passes at one value of the field.
 * @property {number} value
 * @property {object[]} passes
 * @property {number} meanElapsedMs
 */

/**
 * @typedef {object} SettingSweep ET against one numeric field.
 * @property {object[]} passes Those on which the field had a value, each with that `value`.
 * @property {SweepPoint[]} points Ascending by value, from passes whose other values were all equal.
 *   Empty when no such passes cover two values.
 * @property {SweepPoint | null} quickest The point with the lowest mean.
 * @property {SweepPoint | null} runnerUp
 * @property {import("./setupStatistics").SetupComparison | null} lead From runnerUp to quickest.
 * @property {"days" | "tracks" | null} confounder Of any comparison with `quickest`.
 */

const RECENT_CHANGE_COUNT = 8;

const hasValue = (pass, field) => getSetupValue(pass.setup, field) !== null;

/** Returns the numeric fields of `setup` that had a value on any of the passes. */
export const listSweepFields = (setup, passes) =>
  listSetupFields(setup).filter(
    (field) => isNumericField(field) && passes.some((pass) => hasValue(pass, field)),
  );

/**
 * Returns the numeric field that the racer is testing: the one that most often changed alone in the
 * last RECENT_CHANGE_COUNT changes between passes. The most recent wins a tie. Undefined without one.
 */
export const findSweptField = (passes) => {
  const sweptFields = pairs(passes)
    .filter(([previousPass, pass]) => previousPass.setup !== pass.setup)
    .slice(-RECENT_CHANGE_COUNT)
    .reverse()
    .flatMap((passPair) => {
      const fields = listChangedFields(passPair[0].setup, passPair[1].setup);
      const isSwept =
        fields.length === 1 &&
        isNumericField(fields[0]) &&
        passPair.every((pass) => hasValue(pass, fields[0]));
      return isSwept ? fields : [];
    });
  return greatest(
    sweptFields,
    (field) => sweptFields.filter(({ key }) => key === field.key).length,
  );
};

/** Returns the largest set of passes that differ only in `field`. The most recent wins a tie. */
const selectComparablePasses = (passes, field) => {
  const otherValuesBySetup = new Map(
    [...new Set(passes.map((pass) => pass.setup))].map((setup) => [
      setup,
      JSON.stringify(applySetupChanges(setup, [{ field, value: null }])),
    ]),
  );
  const candidates = [
    ...group([...passes].reverse(), (pass) => otherValuesBySetup.get(pass.setup)).values(),
  ].filter((candidate) => new Set(candidate.map((pass) => pass.value)).size > 1);
  return greatest(candidates, (candidate) => candidate.length) ?? [];
};

const buildPoint = ([value, passes]) => ({
  value,
  passes,
  meanElapsedMs: mean(passes, (pass) => pass.finishElapsedMs),
});

/**
 * `trackPasses` holds one track's counted passes, oldest first, each with its `setup`.
 *
 * @returns {SettingSweep}
 */
export const buildSettingSweep = (trackPasses, field) => {
  const passes = trackPasses
    .filter((pass) => hasValue(pass, field))
    .map((pass) => ({ ...pass, value: getSetupValue(pass.setup, field) }));
  const points = sort(
    groups(selectComparablePasses(passes, field), (pass) => pass.value).map(buildPoint),
    (point) => point.value,
  );
  if (points.length === 0)
    return { passes, points, quickest: null, runnerUp: null, lead: null, confounder: null };

  const [quickest, ...slowerPoints] = sort(points, (point) => point.meanElapsedMs);
  const comparisons = slowerPoints.map((point) =>
    compareSetupPasses(point.passes, quickest.passes),
  );
  return {
    passes,
    points,
    quickest,
    runnerUp: slowerPoints[0],
    lead: comparisons[0],
    confounder: comparisons.find(({ confounder }) => confounder)?.confounder ?? null,
  };
};
