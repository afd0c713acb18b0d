/** "RaceBox Mini S" precedes "RaceBox Mini", which is a prefix of it. */
const LOGGER_MODELS = [
  { model: "RaceBox Micro", hasMemory: true, hasBattery: false },
  { model: "RaceBox Mini S", hasMemory: true, hasBattery: true },
  { model: "RaceBox Mini", hasMemory: false, hasBattery: true },
];

/** Finds the model from an advertised name or a Device Information model string. */
export const findLoggerModel = (name) => LOGGER_MODELS.find(({ model }) => name?.startsWith(model));

/** The Micro has no battery and reports its input voltage instead. */
export const readPower = ({ hasBattery }, powerByte) =>
  hasBattery ? { percent: powerByte & 0x7f } : { volts: powerByte / 10 };

/** Whether `firmware` ("major.minor") is 3.3 or later, and so knows the GNSS configuration message. */
export const hasGnssConfig = ({ firmware }) => {
  const [major, minor] = firmware.split(".").map((part) => parseInt(part, 10));
  return major > 3 || (major === 3 && minor >= 3);
};
