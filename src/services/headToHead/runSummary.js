import * as yup from "yup";
import { MAX_NAME_LENGTH, RUN_QUALITIES } from "../../constants/runs";
import { areSplitsComplete, findFinishSplit } from "../runs/splits";

// These limits are far beyond any real pass; they keep a peer's values finite and printable.
const MAX_DURATION_MS = 86_400_000;
const MAX_SPEED_KMH = 2000;
const MAX_ACCEL_G = 1000;

/** The quality reasons for which a run loses a race, whatever its time. */
const DISQUALIFICATIONS = ["noLaunch", "notStraight"];

const NAME_SCHEMA = yup.string().max(MAX_NAME_LENGTH);
const DURATION_SCHEMA = yup.number().integer().min(-MAX_DURATION_MS).max(MAX_DURATION_MS);

const SPLIT_SCHEMA = yup
  .object({
    distanceFt: yup.number().required(),
    elapsedMs: DURATION_SCHEMA.min(0).required(),
    speedKmh: yup.number().min(0).max(MAX_SPEED_KMH).required(),
  })
  .noUnknown();

/** Who is in a lane: a session's `opponent`, and a summary's `racer`. */
export const RACER_SCHEMA = yup
  .object({
    name: NAME_SCHEMA.required(),
    racingNumber: NAME_SCHEMA.nullable().defined(),
    vehicleName: NAME_SCHEMA.required(),
  })
  .noUnknown()
  .strict();

/** A session's `localRunSummary` and `peerRunSummary`. */
export const RUN_SUMMARY_SCHEMA = yup
  .object({
    racer: RACER_SCHEMA.required(),
    status: yup.string().oneOf(["saved", "failed"]).required(),
    quality: yup.string().oneOf(Object.keys(RUN_QUALITIES)).required(),
    // Absent from the summaries that version 1 stored.
    disqualification: yup.string().oneOf(DISQUALIFICATIONS).nullable(),
    reactionMs: DURATION_SCHEMA.nullable().defined(),
    greenToFinishMs: DURATION_SCHEMA.nullable().defined(),
    peakAccelG: yup.number().min(0).max(MAX_ACCEL_G).required(),
    splits: yup
      .array(SPLIT_SCHEMA.required())
      .required()
      .test({
        name: "marks",
        message: "splits must be ascending marks up to the finish, or empty",
        skipAbsent: true,
        test: (splits) => splits.length === 0 || areSplitsComplete(splits),
      }),
  })
  .noUnknown()
  .strict();

export const buildRacer = ({ driver, vehicle }) => ({
  name: driver.name,
  racingNumber: driver.racingNumber ?? null,
  vehicleName: vehicle.name,
});

/** Uses the interpolated time origin, because reactionMs is only as fine as the sample interval. */
const computeGreenToFinishMs = ({ greenAt, timingStartAt, splits }) =>
  greenAt === null || splits.length === 0
    ? null
    : Math.round(timingStartAt + findFinishSplit({ splits }).elapsedMs - greenAt);

/**
 * greenToStartMs = greenToFinishMs − ET, all in whole ms, so that the slip's sum is exact.
 * It is the time from green to the ET's origin, or null for a run without an ET.
 */
export const computeGreenToStartMs = (summary) => {
  const finishSplit = findFinishSplit(summary);
  return finishSplit && summary.greenToFinishMs !== null
    ? summary.greenToFinishMs - finishSplit.elapsedMs
    : null;
};

/** Returns one lane of a dual slip from a getRunDetails result. It holds no samples or positions. */
export const buildRunSummary = (run) => ({
  racer: buildRacer(run),
  status: run.status,
  quality: run.quality,
  disqualification: DISQUALIFICATIONS.find((reason) => run.qualityReasons.includes(reason)) ?? null,
  reactionMs: run.reactionMs,
  greenToFinishMs: computeGreenToFinishMs(run),
  peakAccelG: run.stats.peakAccelG,
  splits: run.splits,
});

/** Returns how a run has changed since its lane was stored: "recovered", "retimed" or null. */
export const findLaneChange = (run) => {
  const summary = run.session.localRunSummary;
  if (summary === null || run.status !== "saved") return null;
  if (summary.status === "failed") return "recovered";
  return findFinishSplit(summary)?.elapsedMs === findFinishSplit(run)?.elapsedMs ? null : "retimed";
};
