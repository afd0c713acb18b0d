import { act, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { listDrivers } from "../../src/services/storage/driverRepository";
import { listVehicles } from "../../src/services/storage/vehicleRepository";
import { insertGarage, insertRun, listAllRuns } from "../fixtures/records";
import {
  fillField,
  findLabel,
  findText,
  firePress,
  openTab,
  pressButton,
  renderApp,
  runTask,
} from "./renderApp";

/** Opens the slip of a pass of about 2.15 s, and returns the database. */
const renderTimeslip = async () => {
  const { database } = (await renderApp()).services;
  await runTask(async () => insertRun(database, await insertGarage(database)));
  await openTab("History");
  await pressButton(/2\.1\d\d/);
  return database;
};

test("a double tap on Save creates one driver", async () => {
  const { database } = (await renderApp()).services;
  await openTab("Driver");
  await pressButton("Add driver");
  await fillField("Name", "Jo");
  const saveButton = screen.getByRole("button", { name: "Save driver" });

  await act(async () => {
    firePress(saveButton);
    firePress(saveButton);
  });

  await findLabel(/^Jo, active/);
  expect(await runTask(() => database.read(listDrivers))).toHaveLength(1);
});

test("a forgotten pinion change, entered on the slip, also becomes the current tune", async () => {
  const database = await renderTimeslip();
  await pressButton("Setup, 23/84");
  await pressButton("Correct this setup");
  await pressButton("Increase pinion");

  await pressButton("Save correction");

  expect(await findLabel("Setup, 24/84")).toBeOnTheScreen();
  expect(await runTask(() => database.read(listVehicles))).toMatchObject([
    { setup: { pinion: 24 } },
  ]);
});

test("an implausible track slip is saved only after the racer confirms it", async () => {
  const database = await renderTimeslip();
  await pressButton("Track slip, Add ET");
  await fillField("ET on the track’s slip, s", "3,15");

  await pressButton("Save ET");

  await findText(/slower than Slipline’s ET/);
  expect(await runTask(() => listAllRuns(database))).toMatchObject([{ beamElapsedMs: null }]);
  await pressButton("Yes, keep it");
  expect(await findLabel(/^Track slip, 3\.150/)).toBeOnTheScreen();
});

test("a questioned track slip releases its input, which selects its text for a retype", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await renderTimeslip();
  await pressButton("Track slip, Add ET");
  await fillField("ET on the track’s slip, s", "3,15");
  dismissKeyboard.mockClear();

  await pressButton("Save ET");

  await findLabel("No, retype it");
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.getByDisplayValue("3,15")).toHaveProp("selectTextOnFocus", true);
});
