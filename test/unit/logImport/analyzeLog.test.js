import { analyzeLog } from "../../../src/services/logImport/analyzeLog";
import { analyzePasses } from "../../../src/services/timing/analyzePasses";
import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import {
  buildSessionSamples,
  formatDragSessionCsv,
  LOG_START_AT,
  parseLogText,
} from "../../fixtures/logFiles";
import { buildPassLegs, buildPassSamples, buildRestLeg, sampleLegs } from "../../fixtures/samples";

describe("a drag session", () => {
  const RUN_INTERVAL_MS = 300_000;

  /** The run's rows begin `skippedMs` after its launch sample. */
  const buildRun = (index, { skippedMs = 0, ...options } = {}) => {
    const launchAt = LOG_START_AT + index * RUN_INTERVAL_MS;
    return buildPassSamples({ launchAt, ...options }).filter(
      ({ tMs }) => tMs >= launchAt + skippedMs,
    );
  };
  const analyzeRuns = async (runs) =>
    analyzeLog(await parseLogText(formatDragSessionCsv(runs)), "drag");

  test("times each run that begins at its launch", async () => {
    const analyses = await analyzeRuns([buildRun(0), buildRun(1, { phaseMs: 20 })]);

    expect(analyses.map(({ splits }) => splits.at(-1).elapsedMs)).toEqual([
      expect.closeTo(2153, -1.3),
      expect.closeTo(2153, -1.3),
    ]);
  });

  test.each([
    ["launchNotRecorded", buildRun(1, { skippedMs: 400 })],
    ["noPass", buildRun(1, { peakG: 1.2, brakeAtM: 2 })],
    ["noLaunch", buildRun(1).slice(-20)],
  ])("lists a run that cannot be timed with reason=%s", async (reason, samples) => {
    const analyses = await analyzeRuns([buildRun(0), samples]);

    expect(analyses).toMatchObject([
      { quality: "good" },
      { isUntimed: true, qualityReasons: [reason] },
    ]);
  });
});

describe("a recording that is analysed in steps", () => {
  const samples = buildSessionSamples(
    Array.from({ length: 30 }, (_, index) => 2 + index / 50),
    { noiseMps: 0.04 },
  );
  const log = { recordings: [samples], speedUnit: "m/s" };

  test("gives each pass once, as one analysis of the whole would", async () => {
    const selectResult = ({ launchAt, splits, samples }) => [launchAt, splits, samples.length];

    const analyses = await analyzeLog(log, "drag");

    expect(analyses).toHaveLength(30);
    expect(analyses.map(selectResult)).toEqual([...analyzePasses(samples)].map(selectResult));
  });

  test("gives the Speed Run that one analysis of the whole would", async () => {
    const { stats, samples: _, ...expected } = analyzeRun({ mode: "speedRun", samples });

    const [analysis] = await analyzeLog(log, "speedRun");

    expect(analysis).toMatchObject({
      ...expected,
      stats: { ...stats, distanceM: expect.closeTo(stats.distanceM) },
    });
    expect(analysis.samples).toHaveLength(samples.length);
  });

  test("degrades a Speed Run for a gap at rest, as one analysis of the whole would", async () => {
    const samplesWithGap = sampleLegs([buildRestLeg(200_000), ...buildPassLegs({})]).filter(
      ({ tMs }) => tMs < 1000 || tMs > 3000,
    );

    const [analysis] = await analyzeLog({ ...log, recordings: [samplesWithGap] }, "speedRun");

    expect(analysis).toMatchObject({ quality: "degraded", qualityReasons: ["sampleGap"] });
  });

  test.each(["drag", "speedRun"])("reports progress between the steps of mode=%s", async (mode) => {
    const fractions = new Set();

    await analyzeLog(log, mode, (fraction) => fractions.add(fraction));

    expect(fractions.size).toBeGreaterThan(1);
  });
});
