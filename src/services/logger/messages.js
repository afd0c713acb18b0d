// Payload layouts of the RaceBox BLE protocol, revision 8. Integers are little-endian.

export const MESSAGE_IDS = {
  liveSample: 0x01,
  ack: 0x02,
  nack: 0x03,
  storedSample: 0x21,
  recordingStatus: 0x22,
  download: 0x23,
  erase: 0x24,
  recordingConfig: 0x25,
  stateChange: 0x26,
  gnssConfig: 0x27,
  unlock: 0x30,
};

const FIX_3D = 3;
const STOPPED_STATE = 0;
const DATE_AND_TIME_VALID = 0b11;
const RECORDING_CONFIG_LENGTH = 12;

const createView = (payload) =>
  new DataView(payload.buffer, payload.byteOffset, payload.byteLength);

/** Uses the UTC fields, because iTOW wraps weekly. The fraction can be negative. */
const decodeSampleTime = (payload, view) => {
  if ((payload[11] & DATE_AND_TIME_VALID) !== DATE_AND_TIME_VALID) return null;
  const wholeSecondMs = Date.UTC(
    view.getUint16(4, true),
    payload[6] - 1,
    payload[7],
    payload[8],
    payload[9],
    payload[10],
  );
  return wholeSecondMs + Math.round(view.getInt32(16, true) / 1e6);
};

export const SAMPLE_PAYLOAD_LENGTH = 80;

/** `tMs` is null until the receiver knows the time. `powerByte` depends on the model: see readPower. */
export const decodeSample = (payload) => {
  const view = createView(payload);
  return {
    tMs: decodeSampleTime(payload, view),
    // Packets without a fix carry plausible coordinates, so only these two bytes decide.
    hasFix: payload[20] === FIX_3D && (payload[21] & 1) === 1,
    sats: payload[23],
    lon: view.getInt32(24, true) / 1e7,
    lat: view.getInt32(28, true) / 1e7,
    altM: view.getInt32(36, true) / 1000,
    hAccM: view.getUint32(40, true) / 1000,
    speedMs: view.getInt32(48, true) / 1000,
    powerByte: payload[67],
    accelXG: view.getInt16(68, true) / 1000,
    accelYG: view.getInt16(70, true) / 1000,
    accelZG: view.getInt16(72, true) / 1000,
    rotationXDps: view.getInt16(74, true) / 100,
    rotationYDps: view.getInt16(76, true) / 100,
    rotationZDps: view.getInt16(78, true) / 100,
  };
};

export const decodeRecordingStatus = (payload) => {
  const view = createView(payload);
  const isSecurityEnabled = (payload[2] & 0b01) !== 0;
  const isUnlocked = (payload[2] & 0b10) !== 0;
  return {
    isRecording: payload[0] !== 0,
    usedPercent: payload[1],
    isLocked: isSecurityEnabled && !isUnlocked,
    storedCount: view.getUint32(4, true),
    capacity: view.getUint32(8, true),
  };
};

export const decodeStateChange = ([state]) => ({ isStopped: state === STOPPED_STATE });

export const decodeGnssConfig = ([dynamicModel, speed3dFlag, accuracyByte]) => ({
  dynamicModel,
  isSpeed3dEnabled: speed3dFlag !== 0,
  accuracyByte,
});

export const encodeGnssConfig = ({ dynamicModel, isSpeed3dEnabled, accuracyByte }) =>
  Uint8Array.of(dynamicModel, isSpeed3dEnabled ? 1 : 0, accuracyByte);

/** The zero bytes select 25 Hz with every filter off, which a standing start requires. */
export const encodeRecordingConfig = ({ isEnabled }) => {
  const payload = new Uint8Array(RECORDING_CONFIG_LENGTH);
  payload[0] = isEnabled ? 1 : 0;
  return payload;
};

export const decodeUint32 = (payload) => createView(payload).getUint32(0, true);

export const encodeUint32 = (value) => {
  const payload = new Uint8Array(4);
  createView(payload).setUint32(0, value, true);
  return payload;
};
