import { analyzeRecording } from "../../../src/services/recording/analyzeRecording";
import { analyzePasses } from "../../../src/services/timing/analyzePasses";
import { retimeRun } from "../../../src/services/timing/retimeRun";
import { buildDriveToLineLeg, buildRollingBurnoutLeg } from "../../fixtures/driving";
import { buildCarryLeg, buildCreepLeg, buildPassLeg, buildRestLeg } from "../../fixtures/samples";
import { simulateLog } from "../../fixtures/simulation/simulateLog";

const retimeStoredSamples = (run) => retimeRun(run, run.samples);

describe.each([
  ["a burnout and a pass", [buildRollingBurnoutLeg(), buildRestLeg(800), buildPassLeg()]],
  ["a creep and a pass", [buildCreepLeg(), buildRestLeg(3000), buildPassLeg()]],
  ["a rolling start", [buildCarryLeg(), buildPassLeg()]],
  [
    "a short pass and a drive",
    [buildPassLeg({ brakeAtM: 12 }), buildRestLeg(300), buildDriveToLineLeg()],
  ],
])("for %s, the stored samples reproduce", (_, legs) => {
  const samples = simulateLog([buildRestLeg(2400), ...legs, buildRestLeg(3000)]);

  test.each([{ mode: "drag" }, { mode: "race", treeStartAt: 500, greenAt: 2300 }])(
    "a run that was recorded with mode=$mode",
    (fields) => {
      const run = { ...fields, ...analyzeRecording({ run: fields, samples }).analysis };

      expect(retimeStoredSamples(run)).toEqual(run);
    },
  );

  test("each imported run", () => {
    const runs = [...analyzePasses(samples)].map((analysis) => ({ mode: "drag", ...analysis }));

    expect(runs).not.toEqual([]);
    expect(runs.map(retimeStoredSamples)).toEqual(runs);
  });
});
