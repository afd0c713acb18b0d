import { screen } from "@testing-library/react-native";
import { buildPassSamples } from "../fixtures/samples";
import { advanceTime, findText, pressButton, renderAppReadyToRace } from "./renderApp";

const recordDragPass = async (raceBox, samples) => {
  await pressButton("Drag");
  await pressButton("Start");
  await findText("Armed — launch when ready");
  raceBox.car.driveSamples(samples);
  await findText("Peak G");
};

test("check 3: with 5 satellites the satellite check fails and Start is disabled", async () => {
  const { raceBox } = await renderAppReadyToRace();
  raceBox.faults.satelliteCount = 5;

  await pressButton("Drag");
  await advanceTime(4000);

  expect(screen.getByLabelText(/^Satellites: fail, 5\./)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

test("check 4: a 25 Hz log that reaches 40.3 m gives three splits and no reaction", async () => {
  const { raceBox } = await renderAppReadyToRace();

  await recordDragPass(raceBox, buildPassSamples({ brakeAtM: 40.3 }));

  // The model's exact times are 0.385, 1.429 and 2.153 s.
  expect(screen.getByLabelText(/^6 ft\. Time, s: 0\.38\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^66 ft\. Time, s: 1\.43\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^132 ft\. Time, s: 2\.15\d/)).toBeOnTheScreen();
  expect(screen.queryByText(/Reaction/)).not.toBeOnTheScreen();
});
