import { getTimeslip } from "../../../src/services/timeslip/timeslipQueries";
import { insertGarage, insertRun, openTestDatabase } from "../../fixtures/records";
import {
  buildRestLeg,
  buildSpeedRunSamples,
  sampleLegs,
  shiftSamples,
} from "../../fixtures/samples";
import { simulatePass } from "../../fixtures/simulation/simulateLog";

const SAMPLES = buildSpeedRunSamples();

const loadSlip = async (samples) => {
  const { database } = await openTestDatabase();
  const garage = await insertGarage(database);
  const runId = await insertRun(database, { ...garage, mode: "speedRun", samples });
  return database.read((reader) => getTimeslip(reader, runId));
};

const changeSamples = (getFields) => SAMPLES.map((sample) => ({ ...sample, ...getFields(sample) }));

test("the trace holds no parked car beyond the sample at which it stopped", async () => {
  const { trace } = await loadSlip(SAMPLES);

  expect(trace.filter((point) => point.speedMs < 0.5)).toEqual([trace.at(-1)]);
});

test("the trace is the fastest movement of an hour's recording", async () => {
  const slowSamples = buildSpeedRunSamples({ topSpeedMps: 40 });

  const { trace } = await loadSlip([
    ...slowSamples,
    ...shiftSamples(SAMPLES, 1_800_000),
    ...shiftSamples(slowSamples, 3_600_000),
  ]);

  expect([trace[0].tMs, trace.at(-1).tMs].map((tMs) => Math.floor(tMs / 60_000))).toEqual([30, 30]);
});

test("a car that never moved has no trace and no fastest stretch", async () => {
  expect(await loadSlip(sampleLegs([buildRestLeg(3000)]))).toMatchObject({
    trace: [],
    fastestStretch: null,
  });
});

test("a 2% descent is measured with realistic sensors", async () => {
  const { samples } = simulatePass({ slopePercent: -2, brakeAtM: 200, brakeG: 3 });

  expect((await loadSlip(samples)).fastestStretch.slopePercent).toBeCloseTo(-2, 0);
});

test("a hill before the fastest stretch is no part of its slope", async () => {
  const samples = changeSamples(({ speedMs }) => ({ altM: Math.min(speedMs, 40) }));

  expect((await loadSlip(samples)).fastestStretch.slopePercent).toBeCloseTo(0);
});

test("the evidence is the worst signal of the fastest stretch alone", async () => {
  const samples = changeSamples(({ speedMs }) => {
    if (speedMs < 10) return { sats: 6, hAccM: 3 };
    return speedMs > 50 ? { sats: 12, hAccM: 0.7 } : {};
  });

  expect((await loadSlip(samples)).fastestStretch).toMatchObject({
    satelliteCount: 12,
    accuracyM: 0.7,
  });
});

test("a log without altitude, satellites or accuracy gives no evidence", async () => {
  const samples = changeSamples(() => ({ altM: null, sats: null, hAccM: null }));

  expect((await loadSlip(samples)).fastestStretch).toEqual({
    slopePercent: null,
    satelliteCount: null,
    accuracyM: null,
  });
});
