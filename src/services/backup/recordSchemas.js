import * as yup from "yup";
import {
  FAILURE_REASONS,
  QUALITY_REASONS,
  RUN_MODES,
  RUN_QUALITIES,
  TREE_TYPES,
} from "../../constants/runs";
import { RUN_TAGS } from "../../constants/runTags";
import { CUSTOM_SETTING_TYPES, mapSetupFields, SETUP_GROUPS } from "../../constants/setupFields";
import { SURFACES } from "../../constants/tracks";
import { EVENT_TYPES } from "../events/eventTexts";
import { LANES, RESULT_REASONS } from "../headToHead/raceResult";
import { RACER_SCHEMA, RUN_SUMMARY_SCHEMA } from "../headToHead/runSummary";
import { areSplitsComplete } from "../runs/splits";
import { buildSettingId, getKeyType } from "../setups/customSettings";
import { findInvalidSampleField, MAX_MAGNITUDE, MAX_TIMESTAMP_MS } from "./sampleColumns";

// These schemas are looser than the forms: they must accept every record that any release stored,
// and reject only what a screen could not display.

const MAX_TEXT_LENGTH = 10_000;

const allowNull = (schema) => schema.nullable().defined();
const createEnumSchema = (values) => yup.string().oneOf(values).required();

const ID = yup.string().max(MAX_TEXT_LENGTH).required();
const NAME = ID.matches(/\S/);
const TEXT = yup.string().max(MAX_TEXT_LENGTH).defined();
const BOOLEAN = yup.boolean().required();
const QUANTITY = yup.number().min(0).max(MAX_MAGNITUDE).required();
const MILLISECONDS = yup.number().min(-MAX_TIMESTAMP_MS).max(MAX_TIMESTAMP_MS).required();

const createRecordSchema = (fields) =>
  yup.object({ id: ID, updatedAt: MILLISECONDS, ...fields }).required();

export const DRIVER_SCHEMA = createRecordSchema({
  name: NAME,
  racingNumber: allowNull(TEXT),
  isActive: BOOLEAN,
  createdAt: MILLISECONDS,
  deletedAt: allowNull(MILLISECONDS),
});

export const VEHICLE_SCHEMA = createRecordSchema({
  name: NAME,
  class: allowNull(TEXT),
  weightGrams: allowNull(QUANTITY),
  notes: allowNull(TEXT),
  createdAt: MILLISECONDS,
  deletedAt: allowNull(MILLISECONDS),
});

export const CUSTOM_SETTING_SCHEMA = createRecordSchema({
  vehicleId: ID,
  key: ID,
  type: createEnumSchema(CUSTOM_SETTING_TYPES),
  label: NAME,
  groupKey: createEnumSchema(Object.keys(SETUP_GROUPS)),
  unit: allowNull(TEXT),
  step: allowNull(QUANTITY.positive()),
  isHidden: BOOLEAN,
  createdAt: MILLISECONDS,
});

export const findInconsistentSettingField = (setting) => {
  if (setting.id !== buildSettingId(setting)) return "id";
  if (setting.type !== getKeyType(setting.key)) return "type";
  return (setting.type === "text") !== (setting.step === null) ? "step" : null;
};

const SCHEMAS_BY_SETUP_FIELD_TYPE = {
  teeth: QUANTITY,
  grams: QUANTITY,
  number: QUANTITY.min(-MAX_MAGNITUDE),
  text: TEXT,
};

export const SETUP_SNAPSHOT_SCHEMA = createRecordSchema({
  vehicleId: ID,
  // A field is absent, and so empty, in a file that was written before the field existed.
  ...mapSetupFields(({ type }) => SCHEMAS_BY_SETUP_FIELD_TYPE[type].nullable().optional()),
  customValues: yup.object().required(),
  notes: TEXT.nullable().optional(),
  isUnknown: BOOLEAN,
  createdAt: MILLISECONDS,
});

const isValidCustomValue = ([key, value]) =>
  CUSTOM_SETTING_TYPES.includes(getKeyType(key)) &&
  SCHEMAS_BY_SETUP_FIELD_TYPE[getKeyType(key)].isValidSync(value, { strict: true });

export const findInconsistentSetupField = ({ customValues }) =>
  Object.entries(customValues).every(isValidCustomValue) ? null : "customValues";

export const LOGGER_SCHEMA = createRecordSchema({
  name: TEXT,
  firmware: TEXT,
  lastCalibratedAt: allowNull(MILLISECONDS),
  airborneConfirmed: BOOLEAN,
  speed3dOffConfirmed: BOOLEAN,
  recordingConfirmed: BOOLEAN,
});

const RACE_RESULT_SCHEMA = yup.object({
  reason: createEnumSchema(RESULT_REASONS),
  winnerLane: allowNull(TEXT.oneOf(LANES)),
  marginMs: allowNull(QUANTITY),
});

export const H2H_SESSION_SCHEMA = createRecordSchema({
  hostDeviceId: TEXT,
  peerDeviceId: TEXT,
  isHost: BOOLEAN,
  laneHost: createEnumSchema(LANES),
  state: createEnumSchema(["complete", "aborted"]),
  localSaved: BOOLEAN,
  peerSaved: BOOLEAN,
  opponent: RACER_SCHEMA.required(),
  localRunSummary: allowNull(RUN_SUMMARY_SCHEMA),
  peerRunSummary: allowNull(RUN_SUMMARY_SCHEMA),
  result: allowNull(RACE_RESULT_SCHEMA),
  createdAt: MILLISECONDS,
});

/** Only a complete session with both summaries can have a result. */
export const findInconsistentSessionField = ({ result, state, localRunSummary, peerRunSummary }) =>
  result !== null && !(state === "complete" && localRunSummary && peerRunSummary) ? "result" : null;

export const TRACK_SCHEMA = createRecordSchema({
  name: allowNull(NAME),
  lat: yup.number().min(-90).max(90).required(),
  lon: yup.number().min(-180).max(180).required(),
  isDuplicate: BOOLEAN,
  createdAt: MILLISECONDS,
});

const SPLIT_SCHEMA = yup.object({ distanceFt: QUANTITY, elapsedMs: QUANTITY, speedKmh: QUANTITY });

const STATS_SCHEMA = yup.object({
  maxSpeedKmh: QUANTITY,
  peakAccelG: QUANTITY,
  elevationChangeM: allowNull(QUANTITY),
  distanceM: QUANTITY,
});

const requireForEventType = (type, schema) =>
  yup.number().when("type", { is: type, then: () => schema });

const EVENT_SCHEMA = yup.object({
  type: createEnumSchema(Object.keys(EVENT_TYPES)),
  startMs: QUANTITY,
  endMs: QUANTITY,
  startM: QUANTITY,
  costMs: allowNull(QUANTITY),
  peakDeg: requireForEventType("noseUp", QUANTITY),
  peakMs: requireForEventType("noseUp", QUANTITY),
  offsetM: requireForEventType("offLine", QUANTITY.min(-MAX_MAGNITUDE)),
});

export const RUN_SCHEMA = createRecordSchema({
  mode: createEnumSchema(Object.keys(RUN_MODES)),
  driverId: ID,
  vehicleId: ID,
  setupSnapshotId: ID,
  h2hSessionId: allowNull(TEXT),
  loggerId: allowNull(TEXT),
  status: createEnumSchema(["saved", "failed"]),
  failureReason: allowNull(TEXT.oneOf(FAILURE_REASONS)),
  startedAt: MILLISECONDS,
  armedAt: allowNull(MILLISECONDS),
  // Only a run that awaits its download has this field.
  stoppedAt: MILLISECONDS.nullable().optional(),
  treeType: allowNull(TEXT.oneOf(Object.keys(TREE_TYPES))),
  treeStartAt: allowNull(MILLISECONDS),
  greenAt: allowNull(MILLISECONDS),
  launchAt: allowNull(MILLISECONDS),
  timingStartAt: allowNull(MILLISECONDS),
  timingVersion: QUANTITY.integer(),
  reactionMs: allowNull(MILLISECONDS),
  redLight: BOOLEAN,
  quality: createEnumSchema(Object.keys(RUN_QUALITIES)),
  qualityReasons: yup.array(createEnumSchema(Object.keys(QUALITY_REASONS))).required(),
  sampleRateHz: QUANTITY,
  events: yup.array(EVENT_SCHEMA.required()).required(),
  notes: allowNull(TEXT),
  importKey: allowNull(TEXT),
  isExcluded: BOOLEAN,
  tags: yup.array(createEnumSchema(Object.keys(RUN_TAGS))).required(),
  trackId: allowNull(TEXT),
  surface: allowNull(TEXT.oneOf(Object.keys(SURFACES))),
  trackTemperatureC: allowNull(QUANTITY.min(-MAX_MAGNITUDE)),
  dialMs: allowNull(QUANTITY),
  beamElapsedMs: allowNull(QUANTITY),
  splits: yup.array(SPLIT_SCHEMA.required()).required(),
  stats: STATS_SCHEMA.required(),
  samples: yup.object().required(),
});

/** For a run that matches RUN_SCHEMA, returns the field that contradicts the others, or null. */
export const findInconsistentRunField = (run) => {
  const isTimed = RUN_MODES[run.mode].hasSplits && run.quality !== "incomplete";
  const hasExpectedSplits = isTimed ? areSplitsComplete(run.splits) : run.splits.length === 0;
  if (!hasExpectedSplits) return "splits";
  if ((run.status === "failed") !== (run.failureReason !== null)) return "failureReason";
  if (run.redLight !== (run.reactionMs !== null && run.reactionMs < 0)) return "redLight";
  const hasReaction = run.reactionMs !== null && run.greenAt !== null;
  if (hasReaction && run.reactionMs !== run.launchAt - Math.round(run.greenAt)) return "reactionMs";

  const sampleField = findInvalidSampleField(run.samples);
  if (sampleField) return `samples.${sampleField}`;
  // Without samples, a restore could not check the result by timing it again.
  return run.quality !== "incomplete" && run.samples.tMs.length === 0 ? "samples" : null;
};
