import { describeBeamDial } from "../../src/screens/dialIn/dialTexts";
import { getDialAdvice } from "../../src/services/dialIn/dialQueries";
import { getDialResult, listDialSentences } from "../../src/services/dialIn/dialResult";
import {
  computeBreakoutProbability,
  suggestDialMs,
} from "../../src/services/dialIn/dialStatistics";
import { updatePreferences } from "../../src/store/preferencesSlice";
import { createGarageHarness } from "../fixtures/garageHarness";
import { createRecordingHarness } from "../fixtures/recordingHarness";

const TIMES_MS = [2104, 2112, 2114, 2117, 2125];
const RUN = { dialMs: 2100, finishElapsedMs: 2112, reactionMs: 40, redLight: false };

test("the suggested dial is the hundredth below the next pass's 10th percentile", () => {
  expect(suggestDialMs(TIMES_MS)).toBe(2100);
});

test("two passes suggest no dial", () => {
  expect(suggestDialMs([2104, 2112])).toBeNull();
});

test("equal ETs still leave a margin", () => {
  expect(suggestDialMs([2100, 2100, 2100])).toBe(2090);
});

test("a dial at the mean breaks out half of the time", () => {
  expect(computeBreakoutProbability([2090, 2100, 2110], 2100)).toBeCloseTo(0.5);
});

test.each([
  ["over", {}, { overMs: 12, isBreakout: false, packageMs: 52 }],
  ["dead on", { finishElapsedMs: 2100 }, { overMs: 0, isBreakout: false, packageMs: 40 }],
  ["under", { finishElapsedMs: 2099 }, { overMs: -1, isBreakout: true, packageMs: null }],
  ["red", { reactionMs: -20, redLight: true }, { overMs: 12, isBreakout: false, packageMs: null }],
  ["incomplete", { finishElapsedMs: null }, null],
  ["without a dial", { dialMs: null }, null],
])("the dial result of a pass that is %s", (_, fields, expectedResult) => {
  expect(getDialResult({ ...RUN, ...fields })).toEqual(expectedResult);
});

test.each([
  [2112, ["0.012 over", "Package 0.052"]],
  [2091, ["Breakout", "0.009 under"]],
])("finishElapsedMs=%i is spoken as %j", (finishElapsedMs, expectedSentences) => {
  expect(listDialSentences({ ...RUN, finishElapsedMs })).toEqual(expectedSentences);
});

test("the dial for a track's beams adds its clock offset", () => {
  const advice = {
    track: { name: "Mill Road" },
    clockOffset: { meanMs: 61, spreadMs: 8, passCount: 6 },
  };

  expect(describeBeamDial(advice, 2100).title).toBe("On Mill Road’s beams, dial 2.16");
});

test("the advice uses only the counted passes of the current setup", async () => {
  const garage = await createGarageHarness();
  await garage.insertPasses([2300, 2310, 2320]);
  await garage.editVehicle({ pinion: 25 });
  await garage.insertPasses([2104, 2112]);
  await garage.insertResult({ finishElapsedMs: 2500, isExcluded: true });

  const advice = await garage.database.read((reader) => getDialAdvice(reader, garage.vehicleId));

  expect(advice.timesMs).toEqual([2112, 2104]);
});

test.each([
  ["race", 2100],
  ["drag", null],
])("a run in mode %s is armed with dialMs=%s", async (mode, expectedDialMs) => {
  const harness = await createRecordingHarness();
  harness.services.store.dispatch(
    updatePreferences({ dialsMs: { [harness.garage.vehicleId]: 2100 } }),
  );

  await harness.armRun({ mode });

  expect(await harness.listRuns()).toMatchObject([{ dialMs: expectedDialMs }]);
});
