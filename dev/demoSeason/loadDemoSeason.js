import { randomLcg } from "d3-random";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { RUN_MODES } from "../../src/constants/runs";
import { createDriver, updateDriver } from "../../src/services/storage/driverRepository";
import { createRecord, selectRecords } from "../../src/services/storage/records";
import { saveRunAnalysis } from "../../src/services/storage/runRepository";
import { DRIVERS, H2H_SESSIONS, RUNS, VEHICLES } from "../../src/services/storage/tables";
import { updateVehicle } from "../../src/services/storage/vehicleRepository";
import { simulateRun } from "./demoRuns";
import { insertDemoSession, renameRacers } from "./demoSessions";
import { enterTrackDetails, moveToDemoTrack } from "./demoTracks";
import { changeDemoSetup, createDemoVehicle } from "./demoVehicles";
import { DEMO_DRIVERS, DEMO_RACE_DAYS, DEMO_VEHICLES } from "./seasonPlan";

const SEED = 2027;
/** Every id of the season is a UUID that starts with this, which tells that it is loaded. */
const ID_PREFIX = "de300000-0000-4000-8000-";
const STEP_INTERVAL_MS = 13 * 60_000;
const RACE_DAY_END_HOUR = 20;

const LONG_NAMES = {
  Alex: "Maximiliana Featherstonehaugh-Wolverston",
  Jo: "Josephine Vandenberghe-Castellanos-Ortiz",
  Sam: "Samuel Bartholomew Okonkwo-Lindqvist Jr.",
  Riley: "Riley Papadopoulos-Throckmorton the Last",
  "Gold Rush": "Gold Rush Twin Motor Street Outlaw Coupe",
  "Black Widow": "Black Widow No Prep Heads Up Bracket Car",
  "Blue Nova": "Midnight Widowmaker Outlaw Pro Mod Mk II",
  "Red Arrow": "Crimson Thunderbolt Streamliner Mark III",
  "Green Hornet": "Emerald Hornet Street Eliminator Special",
};

const getLongName = (name) => LONG_NAMES[name] ?? name;

const listDemoRecords = (reader, table) =>
  selectRecords(reader, table, "WHERE id LIKE ?", [`${ID_PREFIX}%`]);

/** Gives each step a timestamp. Today's steps end before nowMs, closer together just after midnight. */
const scheduleSteps = (nowMs) =>
  DEMO_RACE_DAYS.flatMap(({ ageDays, steps }) => {
    const dayStart = startOfDay(subDays(nowMs, ageDays));
    const endAt = ageDays === 0 ? nowMs : setHours(dayStart, RACE_DAY_END_HOUR).getTime();
    const intervalMs = Math.min(STEP_INTERVAL_MS, (endAt - dayStart) / steps.length);
    return steps.map((step, index) => ({
      ...step,
      ageDays,
      timestamp: Math.round(endAt - (steps.length - index - 0.7) * intervalMs),
    }));
  });

const insertRun = async (transaction, { step, driver, vehicle, getRandom }) => {
  const { fields, analysis } = simulateRun({
    ...step,
    model: { ...vehicle.model, ...step.model },
    startedAt: step.timestamp,
    getRandom,
  });
  const run = await createRecord(transaction, RUNS, {
    ...fields,
    driverId: driver.id,
    vehicleId: vehicle.id,
    setupSnapshotId: vehicle.setup.id,
    notes: step.notes,
    tags: step.tags,
    dialMs: step.dialMs,
    isExcluded: step.isExcluded,
    status: "processing",
  });
  const failureReason = step.fault === "recordingMissing" ? step.fault : null;
  await saveRunAnalysis(transaction, run, moveToDemoTrack(analysis, step.ageDays), failureReason);
  await enterTrackDetails(transaction, { runId: run.id, ageDays: step.ageDays });
  if (RUN_MODES[run.mode].hasOpponent)
    await insertDemoSession(transaction, { ...step, runId: run.id, getRandom });
};

const insertSeason = async (transaction) => {
  const getRandom = randomLcg(SEED);
  const steps = scheduleSteps(transaction.timestamp);
  let idCount = 0;
  const createId = () => ID_PREFIX + String((idCount += 1)).padStart(12, "0");
  const backdateTransaction = (timestamp) => ({ ...transaction, createId, timestamp });

  const garageTransaction = backdateTransaction(steps[0].timestamp - STEP_INTERVAL_MS);
  const drivers = {};
  const vehicles = {};
  for (const [key, values] of Object.entries(DEMO_DRIVERS))
    drivers[key] = await createDriver(garageTransaction, values);
  for (const [key, { model, ...plan }] of Object.entries(DEMO_VEHICLES))
    vehicles[key] = { ...(await createDemoVehicle(garageTransaction, plan)), model };

  for (const step of steps) {
    const { driverKey, vehicleKey, setupValues, model, timestamp } = step;
    const stepTransaction = backdateTransaction(timestamp);
    const vehicle = vehicles[vehicleKey];
    if (setupValues) {
      vehicles[vehicleKey] = { ...(await changeDemoSetup(stepTransaction, vehicle, step)), model };
    } else {
      await insertRun(stepTransaction, { step, driver: drivers[driverKey], vehicle, getRandom });
    }
  }
};

/** Adds the season beside any existing data, unless it is already loaded. */
export const loadDemoSeason = (database) =>
  database.write(async (transaction) => {
    const drivers = await listDemoRecords(transaction, DRIVERS);
    const vehicles = await listDemoRecords(transaction, VEHICLES);
    if (drivers.length + vehicles.length === 0) await insertSeason(transaction);
  });

/** Renames the season's drivers and vehicles to names of the maximum length. */
export const applyLongNames = (database) =>
  database.write(async (transaction) => {
    for (const { id, name } of await listDemoRecords(transaction, DRIVERS))
      await updateDriver(transaction, { id, name: getLongName(name) });
    for (const { id, name } of await listDemoRecords(transaction, VEHICLES))
      await updateVehicle(transaction, { id, name: getLongName(name) });
    for (const session of await listDemoRecords(transaction, H2H_SESSIONS))
      await renameRacers(transaction, session, getLongName);
  });
