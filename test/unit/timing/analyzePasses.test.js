import { analyzePasses } from "../../../src/services/timing/analyzePasses";
import {
  buildCarryLeg,
  buildPassLeg,
  buildPassSamples,
  buildRestLeg,
  sampleLegs,
} from "../../fixtures/samples";

test("times each pass of a log and skips the carry between them", () => {
  const rest = buildRestLeg(1000);
  const samples = sampleLegs([
    rest,
    buildPassLeg({ peakG: 1.5 }),
    rest,
    buildCarryLeg(),
    rest,
    buildPassLeg({ peakG: 3 }),
    rest,
  ]);

  const peaksG = [...analyzePasses(samples)].map(({ stats }) => stats.peakAccelG);

  expect(peaksG).toEqual([expect.closeTo(1.4, 0), expect.closeTo(2.7, 0)]);
});

test("skips a pass that was under way when the log began", () => {
  expect([...analyzePasses(buildPassSamples().slice(70))]).toEqual([]);
});
