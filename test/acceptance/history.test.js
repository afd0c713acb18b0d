import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { insertGarage, insertRun } from "../fixtures/records";
import { buildPassSamples } from "../fixtures/samples";
import {
  findText,
  firePress,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderFreshInstall,
  runTask,
} from "./renderApp";

/** Opens History on Drag passes at 11:59, 11:58 and so on. The newest takes 2.15 s, the rest longer. */
const renderHistory = async (runCount) => {
  const { database, clock } = (await renderApp()).services;
  const runIds = await runTask(async () => {
    const garage = await insertGarage(database);
    const insertPass = (_, index) =>
      insertRun(database, {
        ...garage,
        startedAt: clock.getEpochMs() - (index + 1) * 60_000,
        samples: buildPassSamples({ peakG: 2.6 - 0.2 * index }),
      });
    return Promise.all(Array.from({ length: runCount }, insertPass));
  });
  await openTab("History");
  await findText("Today");
  return runIds;
};

const selectAllRuns = async () => {
  await pressButton("Select");
  for (const row of screen.getAllByRole("checkbox")) await act(async () => firePress(row));
};

test("check 2: History on a fresh install shows the empty state", async () => {
  await renderFreshInstall();

  await openTab("History");

  expect(await findText("No runs yet — record your first pass.")).toBeOnTheScreen();
});

test("a filter without matches has its own empty state, which clears it", async () => {
  await renderHistory(1);

  await pressButton("All modes");
  await pressControl("radio", "Speed Run");
  await findText("No runs match these filters");
  await pressButton("Clear filters");

  expect(await findText(/ · 1 pass · best 2\.15\d\ss$/)).toBeOnTheScreen();
});

test("a long press starts a selection that can be compared without a subscription", async () => {
  const runIds = await renderHistory(2);

  await act(async () => fireGestureHandler(getByGestureTestId(`selectRun-${runIds[1]}`)));
  await pressControl("checkbox", /11:59/);
  await pressButton("Compare");

  expect(await findText("A gained it mid-track")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^132 ft\. A: 2\.15\d, best\. B: 2\.22\d$/)).toBeOnTheScreen();
});

test("a fifth selection explains why Compare is disabled", async () => {
  await renderHistory(5);

  await selectAllRuns();

  expect(screen.getByText("Compare and Share take four runs at most.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Compare" })).toBeDisabled();
});

test("a day's header selects the whole day, and then deselects it", async () => {
  await renderHistory(2);

  await pressButton("Today: select the whole day");
  expect(screen.getByText("2 selected")).toBeOnTheScreen();

  await pressButton("Today: deselect the whole day");
  expect(screen.getByText("0 selected")).toBeOnTheScreen();
});

test("deleting the selection asks first, then empties History", async () => {
  await renderHistory(2);

  await selectAllRuns();
  await pressButton("Delete");
  await pressButton("Delete 2 runs");

  expect(await findText("No runs yet — record your first pass.")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Garage/)).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("Android back ends the selection and stays on History", async () => {
    await renderHistory(1);
    await pressButton("Select");

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByLabelText(/^History/)).toBeSelected();
  });
}

test("Add to compare on a slip offers the personal best as the second run", async () => {
  await renderHistory(2);

  await pressButton(/11:58/);
  await pressButton("Add to compare");
  await pressButton(/^Personal best/);

  expect(await findText("B gained it mid-track")).toBeOnTheScreen();
});

test("a run deleted from its slip drops out of the comparison", async () => {
  await renderHistory(3);
  await selectAllRuns();
  await pressButton("Compare");

  await pressButton(/11:57/);
  await pressButton("Delete");
  await pressButton("Delete run");

  expect(await findText("Blue Nova · 2 runs")).toBeOnTheScreen();
});
