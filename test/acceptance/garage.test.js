import { screen } from "@testing-library/react-native";
import { createDriver } from "../../src/services/storage/driverRepository";
import { insertGarage, insertRun, listAllRuns } from "../fixtures/records";
import {
  fillField,
  findLabel,
  findText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderAppReadyToRace,
  runTask,
} from "./renderApp";

/** Alex has one pass of 2.15 s in Blue Nova, geared 23/84. */
const renderAppWithRun = async () => {
  const app = await renderApp();
  const { database } = app.services;
  await runTask(async () => insertRun(database, await insertGarage(database)));
  return app;
};

const openVehiclePage = async () => {
  await openTab("Garage");
  await pressButton(/^Blue Nova, selected/);
};

const openTimeslip = async () => {
  await openTab("History");
  await pressButton(/2\.15\d/);
  await findText("Peak G");
};

test("check 12: editing the pinion adds a snapshot, and an older run keeps the old setup", async () => {
  await renderAppWithRun();
  await openVehiclePage();

  await pressButton("Edit vehicle");
  await fillField("Pinion", "24T");
  await pressButton("Save vehicle");

  expect(await findLabel("Pinion: from 23T to 24T, ratio 3.50")).toBeOnTheScreen();
  await openTimeslip();
  expect(await findLabel(/^Setup, 23\/84/)).toBeOnTheScreen();
});

test("the timeslip of a deleted vehicle keeps its name and setup", async () => {
  await renderAppWithRun();
  await openVehiclePage();

  await pressButton("Delete vehicle");
  await pressButton("Delete vehicle");
  await findText("Your garage is empty");

  await openTimeslip();
  expect(await findLabel("Alex #42, Blue Nova")).toBeOnTheScreen();
  expect(await findLabel(/^Setup, 23\/84/)).toBeOnTheScreen();
});

test("the timeslip of a deleted driver keeps the name", async () => {
  const { services } = await renderAppWithRun();
  await runTask(() =>
    services.database.write((transaction) => createDriver(transaction, { name: "Jo" })),
  );
  await openTab("Driver");
  await pressButton(/^Jo\./);
  await pressButton("Set as active driver");
  await pressButton("Back");

  await pressButton(/^Alex #42\./);
  await pressButton("Edit driver");
  await pressButton("Delete driver");
  await pressButton("Delete driver");

  await findLabel(/^Jo, active/);
  expect(screen.queryByText("Alex")).not.toBeOnTheScreen();
  await openTimeslip();
  expect(await findLabel("Alex #42, Blue Nova")).toBeOnTheScreen();
});

test("deleting the active driver is disabled, with the reason", async () => {
  await renderAppWithRun();
  await openTab("Driver");

  await pressButton(/^Alex #42, active/);
  await pressButton("Edit driver");

  expect(await findText(/set another as active first/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Delete driver" })).toBeDisabled();
});

test("a new vehicle is selected for the next run", async () => {
  await renderAppWithRun();
  await openTab("Garage");

  await pressButton("Add vehicle");
  await fillField("Name", "Red Arrow");
  await pressButton("Save vehicle");

  expect(await findLabel(/^Red Arrow, selected/)).toBeOnTheScreen();
});

test("a failed save of the tune sheet shows an error and keeps the input", async () => {
  const { connection } = await renderAppWithRun();
  await openVehiclePage();
  await pressButton("Change setup");
  await pressButton("Increase pinion");
  jest.spyOn(connection, "runAsync").mockRejectedValue(new Error("database or disk is full"));

  await pressButton("Save");

  expect(await findText("Not saved. Check the phone's free storage.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pinion: 24T")).toBeOnTheScreen();
});

test("metric units apply at once to a mounted screen", async () => {
  await renderAppWithRun();
  await openVehiclePage();
  await openTab("Driver");

  await pressButton(/^Units/);
  await pressControl("radio", "Metric");

  await openTab("Garage");
  expect(screen.getByLabelText(/^Best km\/h: 1\d\d\.\d$/)).toBeOnTheScreen();
});

test("closing the tune sheet with an unsaved step asks first", async () => {
  await renderAppWithRun();
  await openTimeslip();
  await pressButton("Change setup");
  await pressButton("Increase pinion");

  await pressButton("Close");

  expect(await findText("Your changes aren't saved yet.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Pinion: 24T")).toBeOnTheScreen();
});

test("from a slip, three taps step a setting and arm a run on the new setup", async () => {
  const { services, garage } = await renderAppReadyToRace();
  await runTask(() => insertRun(services.database, garage));
  await pressButton(/Last pass/);

  await pressButton("Change setup");
  await pressButton("Increase pinion");
  await pressButton("Save and run");

  await findText("Armed — launch when ready");
  expect(await runTask(() => listAllRuns(services.database))).toMatchObject([
    { status: "saved", setup: { pinion: 23 } },
    { status: "recording", setup: { pinion: 24 } },
  ]);
});
