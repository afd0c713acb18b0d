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

test.each([
  ["launchNotRecorded", buildPassSamples().slice(70)],
  ["noPass", sampleLegs([buildRestLeg(1000), buildCarryLeg()])],
])("reports an untimed movement as %s", (reason, samples) => {
  const reasons = [];

  const analyses = [
    ...analyzePasses(samples, { onUntimedMovement: (_, key) => reasons.push(key) }),
  ];

  expect({ analyses, reasons }).toEqual({ analyses: [], reasons: [reason] });
});
