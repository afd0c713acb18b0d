/** Downloads the connected logger's recordings as a Log. */
export const readLoggerLog = async ({ loggerMemoryService }) => ({
  recordings: await loggerMemoryService.readRecordings(),
  speedUnit: "m/s",
  altitudeUnit: "m",
  unlabelledAltitude: null,
  hasDate: true,
  originAt: 0,
  hasRunNumbers: false,
});
