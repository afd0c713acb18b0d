const GPS_WEEK_MS = 604_800_000;

/** Encodes the 80-byte sample payload. Like a real receiver, it rounds to the nearest second. */
export const encodeSamplePayload = (sample, powerByte = 86) => {
  const payload = new Uint8Array(80);
  const view = new DataView(payload.buffer);
  const wholeSecond = new Date(Math.round(sample.tMs / 1000) * 1000);
  const hasFix = sample.hasFix !== false;
  const writeInt32 = (offset, value, scale) =>
    view.setInt32(offset, Math.round(value * scale), true);
  const writeInt16 = (offset, value, scale) =>
    view.setInt16(offset, Math.round(value * scale), true);

  view.setUint32(0, sample.tMs % GPS_WEEK_MS, true);
  view.setUint16(4, wholeSecond.getUTCFullYear(), true);
  payload.set(
    [
      wholeSecond.getUTCMonth() + 1,
      wholeSecond.getUTCDate(),
      wholeSecond.getUTCHours(),
      wholeSecond.getUTCMinutes(),
      wholeSecond.getUTCSeconds(),
      0b111,
    ],
    6,
  );
  writeInt32(16, sample.tMs - wholeSecond.getTime(), 1e6);
  payload.set([hasFix ? 3 : 0, hasFix ? 1 : 0, 0, sample.sats], 20);
  writeInt32(24, sample.lon, 1e7);
  writeInt32(28, sample.lat, 1e7);
  writeInt32(36, sample.altM, 1000);
  writeInt32(40, sample.hAccM, 1000);
  writeInt32(48, sample.speedMs, 1000);
  payload[67] = powerByte;
  writeInt16(68, sample.accelXG, 1000);
  writeInt16(70, sample.accelYG, 1000);
  writeInt16(72, sample.accelZG, 1000);
  writeInt16(74, sample.rotationXDps, 100);
  writeInt16(76, sample.rotationYDps, 100);
  writeInt16(78, sample.rotationZDps, 100);
  return payload;
};
