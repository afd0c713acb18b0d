import {
  compareSetupTimes,
  computeConsistencyMs,
} from "../../../src/services/garage/setupStatistics";
import { simulateVerdicts } from "../../fixtures/verdictSimulation";

describe("compareSetupTimes", () => {
  // Three passes with a deviation of 10 ms on each setup: t(0.975, 4) = 2.776 is a difference of 22.7 ms.
  test.each([
    [[2067, 2077, 2087], "quicker", -23],
    [[2068, 2078, 2088], "withinVariation", -22],
    [[2112, 2122, 2132], "withinVariation", 22],
    [[2113, 2123, 2133], "slower", 23],
  ])("%j after a mean of 2100 ms is %s", (timesMs, verdict, differenceMs) => {
    expect(compareSetupTimes([2090, 2100, 2110], timesMs)).toEqual({ verdict, differenceMs });
  });

  test.each([
    ["previous", [2500, 2501], [2100, 2101, 2102]],
    ["current", [2500, 2501, 2502], [2100, 2101]],
  ])("two passes on the %s setup give no verdict", (_, previousTimesMs, currentTimesMs) => {
    expect(compareSetupTimes(previousTimesMs, currentTimesMs).verdict).toBe("needsMorePasses");
  });

  test("a low-variance baseline does not make three scattered passes significant", () => {
    const previousTimesMs = [2098, 2099, 2099, 2100, 2100, 2100, 2100, 2101, 2101, 2102];

    expect(compareSetupTimes(previousTimesMs, [2010, 2060, 2110]).verdict).toBe("withinVariation");
  });

  test("equal times with zero variance are within variation", () => {
    const timesMs = [2100, 2100, 2100];

    expect(compareSetupTimes(timesMs, timesMs).verdict).toBe("withinVariation");
  });

  test("identical setups are called different in at most 8% of trials", () => {
    const { quickerPercent, slowerPercent } = simulateVerdicts({ gainMs: 0, seed: 1 });

    expect(quickerPercent + slowerPercent).toBeLessThanOrEqual(8);
  });

  test("a gain of 60 ms is detected in at least 90% of trials", () => {
    expect(simulateVerdicts({ gainMs: 60, seed: 1 }).quickerPercent).toBeGreaterThanOrEqual(90);
  });
});

describe("computeConsistencyMs", () => {
  const buildPasses = (setupSnapshotId, timesMs) =>
    timesMs.map((finishElapsedMs) => ({ setupSnapshotId, finishElapsedMs }));

  test("excludes the difference between setups", () => {
    const passes = [
      ...buildPasses("a", [2290, 2300, 2310]),
      ...buildPasses("b", [2090, 2100, 2110]),
    ];

    expect(computeConsistencyMs(passes)).toBe(10);
  });

  test("is null until one setup has three passes", () => {
    const passes = [...buildPasses("a", [2290, 2300]), ...buildPasses("b", [2090, 2100])];

    expect(computeConsistencyMs(passes)).toBeNull();
  });
});
