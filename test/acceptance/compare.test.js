import { act, screen } from "@testing-library/react-native";
import { setComparedRunIds } from "../../src/store/comparisonSlice";
import { insertGarage, insertRun } from "../fixtures/records";
import { buildPassSamples } from "../fixtures/samples";
import { advanceTime, findText, openTab, pressButton, renderApp, runTask } from "./renderApp";

/** Adds the 11:55 pass from its slip to a comparison of the passes from 11:59 to 11:56. */
const addFifthRun = async () => {
  const { services } = await renderApp();
  const { database, clock, store } = services;
  const runIds = await runTask(async () => {
    const garage = await insertGarage(database);
    const samples = buildPassSamples();
    const insertPass = (ageMinutes) =>
      insertRun(database, {
        ...garage,
        samples,
        startedAt: clock.getEpochMs() - ageMinutes * 60_000,
      });
    return Promise.all([1, 2, 3, 4, 5].map(insertPass));
  });
  await act(async () => store.dispatch(setComparedRunIds(runIds.slice(0, 4))));
  await openTab("History");
  await pressButton(/11:55/);
  await pressButton("Add to compare");
  await findText("Which run does it replace?");
  return { database, runIds, getComparedRunIds: () => store.getState().comparison.runIds };
};

test("a fifth run replaces the chosen one, and the old selection is hidden while it loads", async () => {
  const { database, runIds, getComparedRunIds } = await addFifthRun();
  let unblockDatabase;
  database.read(() => new Promise((resolve) => (unblockDatabase = resolve)));

  await pressButton(/11:58/);
  await advanceTime(100);

  expect(screen.queryByText("Which run does it replace?")).toBeNull();
  unblockDatabase();
  expect(await findText("Time behind A at the finish")).toBeOnTheScreen();
  expect(getComparedRunIds()).toEqual([runIds[0], runIds[4], runIds[2], runIds[3]]);
});

test("backing out of the replacement keeps the four runs", async () => {
  const { runIds, getComparedRunIds } = await addFifthRun();

  await pressButton("Back");

  expect(getComparedRunIds()).toEqual(runIds.slice(0, 4));
});
