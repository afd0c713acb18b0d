import {
  compareSetupPasses,
  computeConsistencyMs,
} from "../../../src/services/garage/setupStatistics";
import { simulateDayShift, simulateVerdicts } from "../../fixtures/verdictSimulation";

const DAY_MS = 86_400_000;

const buildDayPasses = (dayIndex, timesMs, trackId = null) =>
  timesMs.map((finishElapsedMs) => ({ startedAt: dayIndex * DAY_MS, trackId, finishElapsedMs }));

describe("within one race day", () => {
  const compareSetupTimes = (previousTimesMs, currentTimesMs) =>
    compareSetupPasses(buildDayPasses(0, previousTimesMs), buildDayPasses(0, currentTimesMs));

  // Three passes with a deviation of 10 ms on each setup: t(0.975, 4) = 2.776 is a difference of 22.7 ms.
  test.each([
    [[2067, 2077, 2087], "quicker", -23],
    [[2068, 2078, 2088], "withinVariation", -22],
    [[2112, 2122, 2132], "withinVariation", 22],
    [[2113, 2123, 2133], "slower", 23],
  ])("%j after a mean of 2100 ms is %s", (timesMs, verdict, differenceMs) => {
    expect(compareSetupTimes([2090, 2100, 2110], timesMs)).toMatchObject({
      verdict,
      differenceMs,
      confounder: null,
    });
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

describe("between race days", () => {
  const SLOW_TIMES_MS = [2190, 2200, 2210];
  const QUICK_TIMES_MS = [2140, 2150, 2160];

  test("a day that both setups share replaces all other days", () => {
    const previousPasses = [
      ...buildDayPasses(0, SLOW_TIMES_MS),
      ...buildDayPasses(7, QUICK_TIMES_MS),
    ];

    expect(compareSetupPasses(previousPasses, buildDayPasses(7, QUICK_TIMES_MS))).toEqual({
      verdict: "withinVariation",
      differenceMs: 0,
      confounder: null,
      previousPassCount: 3,
      currentPassCount: 3,
    });
  });

  test("unequal pass counts on two shared days do not turn their shift into a gain", () => {
    const repeatTimes = (timesMs) => Array(5).fill(timesMs).flat();
    const previousPasses = [
      ...buildDayPasses(0, repeatTimes(SLOW_TIMES_MS)),
      ...buildDayPasses(7, QUICK_TIMES_MS),
    ];
    const currentPasses = [
      ...buildDayPasses(0, SLOW_TIMES_MS),
      ...buildDayPasses(7, repeatTimes(QUICK_TIMES_MS)),
    ];

    expect(compareSetupPasses(previousPasses, currentPasses).differenceMs).toBe(0);
  });

  test("two passes on a shared day still leave the days different", () => {
    const previousPasses = [
      ...buildDayPasses(0, SLOW_TIMES_MS),
      ...buildDayPasses(7, [2150, 2150]),
    ];

    expect(compareSetupPasses(previousPasses, buildDayPasses(7, QUICK_TIMES_MS)).confounder).toBe(
      "days",
    );
  });

  test("two tracks on one date are not one race day", () => {
    const comparison = compareSetupPasses(
      buildDayPasses(0, SLOW_TIMES_MS, "north"),
      buildDayPasses(0, QUICK_TIMES_MS, "south"),
    );

    expect(comparison.confounder).toBe("tracks");
  });

  test("a shift of 50 ms is claimed as a gain in at most 8% of verdicts", () => {
    expect(simulateDayShift({ shiftMs: 50, seed: 1 }).unqualifiedGainPercent).toBeLessThanOrEqual(
      8,
    );
  });
});

describe("computeConsistencyMs", () => {
  const buildPasses = (tire, timesMs) =>
    timesMs.map((finishElapsedMs) => ({ setup: { tire }, finishElapsedMs }));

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
