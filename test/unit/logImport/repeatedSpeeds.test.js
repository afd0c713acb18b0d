import { analyzeLog } from "../../../src/services/logImport/analyzeLog";
import { LOG_START_AT, parseLogText } from "../../fixtures/logFiles";
import { buildPassSamples } from "../../fixtures/samples";

/** A phone app's log, whose rows repeat the last speed of a slower receiver. */
const formatPhoneCsv = ({ updateIntervalMs, rowIntervalMs, accuracyM = 0.5, ...options }) => {
  const updates = buildPassSamples({
    startAt: LOG_START_AT,
    intervalMs: updateIntervalMs,
    ...options,
  });
  const rows = updates.flatMap(({ tMs, speedMs }) =>
    Array.from(
      { length: updateIntervalMs / rowIntervalMs },
      (_, index) => `${(tMs + index * rowIntervalMs) / 1000},${speedMs.toFixed(2)},${accuracyM}`,
    ),
  );
  return ["Time (s),Speed (m/s),Accuracy (m)", ...rows].join("\n");
};

const analyzePhoneCsv = async (options) =>
  (await analyzeLog(await parseLogText(formatPhoneCsv(options)), "drag"))[0];

test.each([
  { updateIntervalMs: 200, rowIntervalMs: 40, expectedRateHz: 5 },
  { updateIntervalMs: 100, rowIntervalMs: 50, expectedRateHz: 10 },
  { updateIntervalMs: 40, rowIntervalMs: 10, expectedRateHz: 25 },
])(
  "speeds repeated every $rowIntervalMs ms report the $expectedRateHz Hz of their updates",
  async ({ expectedRateHz, ...options }) => {
    expect(await analyzePhoneCsv(options)).toMatchObject({ sampleRateHz: expectedRateHz });
  },
);

test.each([0, 70, 140])("repeated speeds at phaseMs=%i change no split", async (phaseMs) => {
  const options = { updateIntervalMs: 200, phaseMs };
  const { splits } = await analyzePhoneCsv({ ...options, rowIntervalMs: 200 });

  expect(await analyzePhoneCsv({ ...options, rowIntervalMs: 40 })).toMatchObject({ splits });
});

test("an Accuracy (m) of 6.7 degrades the run", async () => {
  const analysis = await analyzePhoneCsv({
    updateIntervalMs: 200,
    rowIntervalMs: 40,
    accuracyM: 6.7,
  });

  expect(analysis.qualityReasons).toContain("poorAccuracy");
});

test("a car that holds its top speed keeps every row", async () => {
  const text = formatPhoneCsv({ updateIntervalMs: 40, rowIntervalMs: 40, topSpeedMps: 8 });

  const { recordings } = await parseLogText(text);

  expect(recordings[0]).toHaveLength(text.split("\n").length - 1);
});
