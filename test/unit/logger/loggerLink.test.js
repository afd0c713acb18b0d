import { randomLcg } from "d3-random";
import { analyzeRun } from "../../../src/services/timing/analyzeRun";
import { createFakeLoggerLink } from "../../fakes/fakeLoggerLink";
import { RECORDING_STATES } from "../../fakes/raceBox/simulatedMemory";
import { createSimulatedRaceBox } from "../../fakes/raceBox/simulatedRaceBox";
import { createVirtualClock } from "../../fakes/virtualClock";
import { buildPassSamples } from "../../fixtures/samples";

const storedSamples = buildPassSamples().slice(0, 200);

const createLink = ({ faults, ...options } = {}) => {
  const clock = createVirtualClock();
  const raceBox = createSimulatedRaceBox({ clock, ...options });
  Object.assign(raceBox.faults, faults);
  raceBox.memory.storeRecording(storedSamples);
  const link = createFakeLoggerLink({ raceBoxes: [raceBox], clock, getRandom: randomLcg(1) });
  const downloadRecordings = async (onProgress = () => {}) =>
    (await clock.waitForResult(link.downloadRecordings(onProgress))).recordings;
  return {
    clock,
    raceBox,
    link,
    downloadRecordings,
    connect: () => clock.waitForResult(link.connect(raceBox.id)),
    downloadSampleCounts: async () => (await downloadRecordings()).map((samples) => samples.length),
    eraseMemory: () => clock.waitForResult(link.eraseMemory(() => {})),
  };
};

const createConnectedLink = async (options) => {
  const context = createLink(options);
  await context.connect();
  return context;
};

describe("connect", () => {
  test("removes the NUL padding from device information", async () => {
    expect(await createLink().connect()).toMatchObject({
      name: "RaceBox Micro 3242704821",
      firmware: "3.3",
    });
  });

  test("rejects the Mini, which has no memory", async () => {
    await expect(createLink({ model: "RaceBox Mini" }).connect()).rejects.toMatchObject({
      code: "unsupportedModel",
    });
  });

  test("reports a refused connection", async () => {
    await expect(
      createLink({ faults: { isRefusingConnections: true } }).connect(),
    ).rejects.toMatchObject({ code: "connectionRefused" });
  });
});

test("a logger that loses power is reported as disconnected within 3 s", async () => {
  const { link, raceBox, clock } = await createConnectedLink();
  const handleDisconnect = jest.fn();
  link.onDisconnect(handleDisconnect);

  raceBox.setPowered(false);
  await clock.advanceTime(3000);

  expect(handleDisconnect).toHaveBeenCalledTimes(1);
});

test("firmware before 3.3 has no GNSS configuration", async () => {
  const { link, clock } = await createConnectedLink({ firmware: "3.2" });

  expect(await clock.waitForResult(link.readGnssConfig())).toBeNull();
});

describe("download", () => {
  test("separates recordings at state changes", async () => {
    const { raceBox, downloadSampleCounts } = await createConnectedLink();
    raceBox.memory.storeRecording(storedSamples.slice(0, 30));

    expect(await downloadSampleCounts()).toEqual([200, 30]);
  });

  test("separates recordings at a pause", async () => {
    const { raceBox, downloadSampleCounts } = await createConnectedLink();
    raceBox.memory.storeStateChange(RECORDING_STATES.running);
    raceBox.memory.storeSample(storedSamples[0]);
    raceBox.memory.storeStateChange(RECORDING_STATES.paused);
    raceBox.memory.storeRecording(storedSamples.slice(0, 30));

    expect(await downloadSampleCounts()).toEqual([200, 1, 30]);
  });

  test("reports progress at most once per percent", async () => {
    const handleProgress = jest.fn();

    await (await createConnectedLink()).downloadRecordings(handleProgress);

    expect(handleProgress).toHaveBeenCalledTimes(99);
  });

  test.each([
    ["the final ACK is lost", { isFinalAckLost: true }],
    ["a late NACK for another command arrives", { hasLateNack: true }],
    ["notifications arrive in large bursts", { hasDownloadBursts: true }],
    ["a record is corrupt on the first attempt", { corruptDownloadCount: 1 }],
  ])("is complete when %s", async (_, faults) => {
    expect(await (await createConnectedLink({ faults })).downloadSampleCounts()).toEqual([200]);
  });

  test("rejects when the link drops", async () => {
    const { downloadRecordings } = await createConnectedLink({ faults: { downloadDropCount: 1 } });

    await expect(downloadRecordings()).rejects.toMatchObject({ code: "loggerDisconnected" });
  });

  test("rejects when the logger loses power", async () => {
    const { raceBox, downloadRecordings } = await createConnectedLink();

    await expect(downloadRecordings(() => raceBox.setPowered(false))).rejects.toMatchObject({
      code: "loggerDisconnected",
    });
  });

  test("is complete after a link that dropped in the middle of a packet", async () => {
    const { connect, downloadSampleCounts } = await createConnectedLink({
      faults: { downloadDropCount: 1 },
    });
    await Promise.allSettled([downloadSampleCounts()]);

    await connect();

    expect(await downloadSampleCounts()).toEqual([200]);
  });

  test("yields the true rate although the state change misreports it", async () => {
    const [samples] = await (await createConnectedLink()).downloadRecordings();

    expect(analyzeRun({ mode: "drag", samples }).sampleRateHz).toBe(25);
  });
});

describe("erase", () => {
  test("is refused while the logger records", async () => {
    const { raceBox, eraseMemory } = await createConnectedLink();
    raceBox.pressRecordButton();

    await expect(eraseMemory()).rejects.toMatchObject({ code: "loggerRefused" });
  });

  test("succeeds when its final ACK is lost", async () => {
    const { eraseMemory } = await createConnectedLink({ faults: { isFinalAckLost: true } });

    await expect(eraseMemory()).resolves.toBeUndefined();
  });
});
