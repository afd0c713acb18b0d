import { createRecordingHarness } from "../../fixtures/recordingHarness";

test.each([
  ["drag", "arming"],
  ["drag", "armed"],
  ["race", "staging"],
  ["race", "staged"],
  ["race", "countdown"],
  ["race", "armed"],
  ["speedRun", "recording"],
])(
  "Cancel without a pass, in mode %s and state %s, leaves no run and no recording",
  async (mode, stateName) => {
    const { services, garage, clock, raceBox, ...harness } = await createRecordingHarness();
    await harness.waitForPreflight();
    services.recordingService.armRun({ mode, treeType: "sportsman", ...garage });
    await harness.waitForState(stateName);

    services.recordingService.cancelRun();
    await clock.advanceTime(4000);

    expect(services.recordingService.getState().outcome).toBe("discarded");
    expect(await harness.listRuns()).toEqual([]);
    expect(raceBox.memory.getRecordCount()).toBe(0);
  },
);
