import * as yup from "yup";
import { TREE_TYPES } from "../../constants/runs";
import { PING_TIMEOUT_MS } from "./clockSync";
import { LANES } from "./raceResult";
import { RACER_SCHEMA, RUN_SUMMARY_SCHEMA } from "./runSummary";

const PROTOCOL_VERSION = 2;
const MAX_MESSAGE_LENGTH = 4096;

const ID_SCHEMA = yup.string().uuid().required();
const NUMBER_SCHEMA = yup
  .number()
  .min(Number.MIN_SAFE_INTEGER)
  .max(Number.MAX_SAFE_INTEGER)
  .required();
const INTEGER_SCHEMA = NUMBER_SCHEMA.integer();
const FLAG_SCHEMA = yup.boolean().required();

const FIELDS_BY_TYPE = {
  heartbeat: {},
  clockPing: { pingId: INTEGER_SCHEMA },
  clockPong: { pingId: INTEGER_SCHEMA, monotonicMs: NUMBER_SCHEMA },
  joinRequest: { deviceId: ID_SCHEMA, racer: RACER_SCHEMA.required() },
  joinAccept: {
    sessionId: ID_SCHEMA,
    deviceId: ID_SCHEMA,
    racer: RACER_SCHEMA.required(),
    laneHost: yup.string().oneOf(LANES).required(),
    treeType: yup.string().oneOf(Object.keys(TREE_TYPES)).required(),
  },
  joinDecline: { reason: yup.string().oneOf(["declined", "invitationTimeout"]).required() },
  laneStatus: {
    sessionId: ID_SCHEMA,
    revision: INTEGER_SCHEMA,
    lamps: yup
      .object({ preStage: FLAG_SCHEMA, stage: FLAG_SCHEMA, red: FLAG_SCHEMA })
      .noUnknown()
      .required(),
  },
  treeStart: {
    sessionId: ID_SCHEMA,
    greenMonotonicMs: NUMBER_SCHEMA,
    clockOffsetMs: NUMBER_SCHEMA,
    roundTripMs: NUMBER_SCHEMA.min(0).max(PING_TIMEOUT_MS),
    greenAt: INTEGER_SCHEMA,
  },
  treeAck: { sessionId: ID_SCHEMA, greenAt: INTEGER_SCHEMA },
  runSummary: { sessionId: ID_SCHEMA, summary: RUN_SUMMARY_SCHEMA.required() },
  saveAck: { sessionId: ID_SCHEMA },
  leave: { sessionId: ID_SCHEMA, reason: yup.string().required() },
};

const SCHEMAS_BY_TYPE = new Map(
  Object.entries(FIELDS_BY_TYPE).map(([type, fields]) => [type, yup.object(fields)]),
);

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

export const encodeMessage = (message) => JSON.stringify({ version: PROTOCOL_VERSION, ...message });

/** Returns the message, { type: "versionMismatch" } for another protocol version, or null if invalid. */
export const decodeMessage = (text) => {
  const message = text.length <= MAX_MESSAGE_LENGTH ? parseJson(text) : null;
  if (!Number.isInteger(message?.version)) return null;
  if (message.version !== PROTOCOL_VERSION) return { type: "versionMismatch" };
  return SCHEMAS_BY_TYPE.get(message.type)?.isValidSync(message, { strict: true }) ? message : null;
};
