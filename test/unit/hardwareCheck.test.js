import { randomLcg } from "d3-random";
import { createHardwareCheckService } from "../../dev/hardwareCheck/hardwareCheckService";
import { createSimulatedRadio } from "../fakes/raceBox/simulatedRadio";
import { createRecordingHarness } from "../fixtures/recordingHarness";
import { buildPassSamples } from "../fixtures/samples";

const CHECK_TIMEOUT_MS = 300_000;
/** Too short to interrupt its download, and much quicker to simulate than the default. */
const SHORT_CHECK = { recordingMs: 12_000 };

const createCheckHarness = async ({ faults, raceBoxOptions, radioOptions } = {}) => {
  const harness = await createRecordingHarness({ raceBoxOptions });
  const { services, raceBox, clock } = harness;
  Object.assign(raceBox.faults, faults);
  const check = createHardwareCheckService({
    services,
    transport: createSimulatedRadio({
      raceBoxes: [raceBox],
      clock,
      getRandom: randomLcg(1),
      ...radioOptions,
    }),
    phoneDescription: "ios 27.0",
  });

  const runCheck = async (options) => {
    await clock.waitForResult(check.startCheck(options), CHECK_TIMEOUT_MS);
    return check.getState();
  };
  return { ...harness, check, runCheck };
};

const listKeys = ({ results }, verdict) =>
  Object.keys(results).filter((key) => results[key].verdict === verdict);

describe("on a logger that keeps every assumption", () => {
  let harness;
  beforeAll(async () => {
    harness = await createCheckHarness();
    await harness.runCheck();
  });

  test("every check passes, except that the memory is not filled", () => {
    const state = harness.check.getState();

    expect(listKeys(state, "pass")).toHaveLength(9);
    expect(listKeys(state, "skip")).toEqual(["fullMemory"]);
  });

  test("the logger ends empty, and connected to the app", () => {
    const { raceBox, services } = harness;

    expect(raceBox.memory.getRecordCount()).toBe(0);
    expect(services.loggerService.getUsableLoggerId()).toBe(raceBox.id);
  });

  test("the shared report names the hardware and the measured values", async () => {
    await harness.check.shareReport();

    const { text } = harness.services.files.sharedFiles[0];
    expect(text).toContain("ios 27.0\nRaceBox Micro, firmware 3.3");
    expect(text).toMatch(/^PASS {2}Download rate: 5\d KB\/s/m);
  });
});

test.each([
  ["downloadWhileRecording", { faults: { isDownloadRefusedWhileRecording: true } }],
  ["storageDuringDownload", { faults: { isStoragePausedDuringDownload: true } }],
  ["gnssReply", { faults: { isGnssConfigUnanswered: true }, raceBoxOptions: { firmware: "3.2" } }],
  ["erase", { faults: { eraseDropCount: 1 } }],
  ["latency", { radioOptions: { maxLatencyMs: 400 } }],
])("only %s fails with %j", async (expectedKey, options) => {
  const { runCheck } = await createCheckHarness(options);

  const state = await runCheck(SHORT_CHECK);

  expect(listKeys(state, "fail")).toEqual([expectedKey]);
  expect(state.errorMessage).toBeNull();
});

test("a download that outlasts its connection is reported", async () => {
  const { runCheck } = await createCheckHarness({ faults: { isOperationKeptOnDisconnect: true } });

  expect(listKeys(await runCheck(), "fail")).toEqual(["interruptedDownload"]);
});

test("the stored count fails when a record is lost in the download", async () => {
  const { runCheck } = await createCheckHarness({ faults: { corruptDownloadCount: 2 } });

  expect(listKeys(await runCheck(SHORT_CHECK), "fail")).toEqual(["storedCount"]);
});

test.each([
  [false, "pass"],
  [true, "fail"],
])(
  "with isFullMemoryUnannounced=%s, filling the memory gives %s",
  async (isFullMemoryUnannounced, expectedVerdict) => {
    const { runCheck, raceBox } = await createCheckHarness({ faults: { isFullMemoryUnannounced } });
    raceBox.memory.limitFreeRecords(600);

    const { results } = await runCheck({ ...SHORT_CHECK, isFillingMemory: true });

    expect(results.fullMemory.verdict).toBe(expectedVerdict);
  },
);

test("when filling the memory is stopped, the check goes on to the erase", async () => {
  const { runCheck, check, clock } = await createCheckHarness();
  clock.scheduleTimeout(check.stopFillingMemory, 30_000);

  const { results } = await runCheck({ ...SHORT_CHECK, isFillingMemory: true });

  expect(results).toMatchObject({ fullMemory: { verdict: "skip" }, erase: { verdict: "pass" } });
});

test("a logger that holds a recording is left as it is", async () => {
  const { runCheck, raceBox } = await createCheckHarness();
  raceBox.memory.storeRecording(buildPassSamples());
  const recordCount = raceBox.memory.getRecordCount();

  const { errorMessage } = await runCheck(SHORT_CHECK);

  expect(errorMessage).toMatch(/^The logger holds recordings/);
  expect(raceBox.memory.getRecordCount()).toBe(recordCount);
});

test("a recording that the logger's button starts during the check is not erased", async () => {
  const { runCheck, raceBox, clock } = await createCheckHarness();
  clock.scheduleTimeout(raceBox.pressRecordButton, 14_000);
  clock.scheduleTimeout(raceBox.pressRecordButton, 16_000);

  const { errorMessage } = await runCheck(SHORT_CHECK);

  expect(errorMessage).toMatch(/^Nothing was erased/);
  expect(raceBox.memory.getRecordCount()).toBeGreaterThan(200);
});

test("an armed run is not disturbed", async () => {
  const { runCheck, armRun, getRecordingState } = await createCheckHarness();
  await armRun();

  const { errorMessage } = await runCheck(SHORT_CHECK);

  expect(errorMessage).toMatch(/^The logger is busy/);
  expect(getRecordingState().stateName).toBe("armed");
});
