import { screen } from "@testing-library/react-native";
import { buildPassSamples } from "../fixtures/samples";
import { findText, pressButton, pressControl, renderAppReadyToRace, waitUntil } from "./renderApp";

const ARMED_TEXT = "Armed";

const startHandsFree = async () => {
  const phone = await renderAppReadyToRace();
  await pressButton("Drag");
  await pressControl("switch", "Hands-free");
  await pressButton("Start");
  await findText(ARMED_TEXT);
  return phone;
};

test("hands-free shows and speaks a pass, says what it waits for, and arms again", async () => {
  const { services, raceBox } = await startHandsFree();
  const { spokenTexts } = services.feedback;

  raceBox.faults.satelliteCount = 5;
  raceBox.car.driveSamples(buildPassSamples({ restMs: 200, hasDriveBack: true }));
  await findText("Pass 1");
  await waitUntil(() => spokenTexts.at(-1).startsWith("Waiting for satellites"));
  raceBox.faults.satelliteCount = null;
  await findText(ARMED_TEXT);

  expect(screen.getByLabelText(/^ET: 2\.\d{3} seconds/)).toBeOnTheScreen();
  expect(spokenTexts.slice(-3)).toEqual([
    expect.stringMatching(/^2\.\d{3} seconds/),
    expect.stringMatching(/^Waiting for satellites/),
    "Armed. Launch when ready.",
  ]);
});

test("a hands-free run stays armed through a remount, and the tune sheet disarms it", async () => {
  const { services, raceBox, remountApp } = await startHandsFree();
  const armedRunId = services.recordingService.getState().run.id;

  remountApp();
  await findText(ARMED_TEXT);
  expect(services.recordingService.getState().run.id).toBe(armedRunId);

  await pressButton("Change");
  await waitUntil(() => services.handsFreeService.getState().waitReason === "paused");
  expect(raceBox.state.isRecording).toBe(false);
});
