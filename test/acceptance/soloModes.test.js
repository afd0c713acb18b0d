import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import * as appText from "../../src/components/AppText";
import * as chartGeometry from "../../src/components/charts/chartGeometry";
import * as routeGeometry from "../../src/components/charts/routeGeometry";
import { RUN_MODES } from "../../src/constants/runs";
import { createFakeRouteMap } from "../fakes/fakeRouteMap";
import { insertRun } from "../fixtures/records";
import { buildPassSamples, buildSpeedRunSamples } from "../fixtures/samples";
import {
  advanceTime,
  findLabel,
  findText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderAppReadyToRace,
  runTask,
  waitUntil,
} from "./renderApp";

const startRun = async (mode) => {
  await pressButton(RUN_MODES[mode].description);
  await pressButton("Start");
};

const recordPass = async (mode, raceBox, samples) => {
  await startRun(mode);
  await findText("Armed — launch when ready");
  raceBox.car.driveSamples(samples);
  await findText("Peak G");
};

const openSavedSpeedRun = async (options) => {
  const { services, garage } = await renderAppReadyToRace(options);
  await runTask(() =>
    insertRun(services.database, { ...garage, mode: "speedRun", samples: buildSpeedRunSamples() }),
  );
  await pressButton(/Last pass/);
};

afterEach(() => jest.restoreAllMocks());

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

  await recordPass("drag", raceBox, buildPassSamples({ brakeAtM: 40.3 }));

  // The model's exact times are 0.385, 1.429 and 2.153 s.
  expect(screen.getByLabelText(/^6 ft\. Time, s: 0\.38\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^66 ft\. Time, s: 1\.4[23]\d/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^132 ft\. Time, s: 2\.15\d/)).toBeOnTheScreen();
  expect(screen.queryByText(/Reaction/)).not.toBeOnTheScreen();
});

test("check 5: a launch 120 ms before green shows RED and −0.120", async () => {
  // The smallest Bluetooth latency remains in every reaction, so this link has almost none.
  const latencyMs = 1;
  const { raceBox, services } = await renderAppReadyToRace({
    radioOptions: { minLatencyMs: latencyMs, maxLatencyMs: latencyMs },
  });
  let greenAt = null;
  services.recordingService.subscribe(({ lamps }) => {
    if (lamps.ambers[0]) greenAt ??= Date.now() + 1500 - latencyMs;
  });

  await startRun("race");
  raceBox.car.planSamples(buildPassSamples({ launchAt: (await waitUntil(() => greenAt)) - 120 }));

  expect(await findText("RED")).toBeOnTheScreen();
  expect(screen.getByLabelText("Reaction, s: −0.120")).toBeOnTheScreen();
});

test("check 6: a Test & Tune run has no tree and no reaction field", async () => {
  const { raceBox } = await renderAppReadyToRace();

  await recordPass("testTune", raceBox, buildPassSamples());

  expect(screen.getByLabelText(/^132 ft\. Time/)).toBeOnTheScreen();
  expect(screen.queryByText(/reaction|tree/i)).not.toBeOnTheScreen();
});

test("check 7: a 30 s Speed Run shows its figures, chart and route map", async () => {
  const { raceBox } = await renderAppReadyToRace({
    adapters: { routeMap: createFakeRouteMap({ isOnline: true }) },
  });
  await startRun("speedRun");
  await findText(/^Max so far/);

  raceBox.car.driveSamples(buildSpeedRunSamples({ durationMs: 30_000 }));
  await advanceTime(30_000);
  await pressButton("Stop");

  expect(await findLabel(/^Route map/)).toBeOnTheScreen();
  expect(screen.getByText("Max speed")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Peak G: 1\.0/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Elevation, ft: 2")).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Chart of Speed against time, with a peak of 113\./),
  ).toBeOnTheScreen();
});

test("a pass is spoken from arming to its result", async () => {
  const { raceBox, services } = await renderAppReadyToRace();

  await recordPass("drag", raceBox, buildPassSamples());

  expect(services.feedback.spokenTexts).toEqual([
    "Armed. Launch when ready.",
    "Out of range. Bring the car back.",
    expect.stringMatching(
      /^2\.15\d seconds\. 68\.\d miles an hour\. Personal best\. 6 foot 0\.38\d\.$/,
    ),
  ]);
});

test("with the voice switched off, arming is not spoken", async () => {
  const { services } = await renderAppReadyToRace();
  await openTab("Driver");
  await pressButton(/^Sound and voice/);
  await pressControl("switch", "Voice");
  await pressButton("Close");
  await openTab("Race");

  await startRun("drag");
  await findText("Armed — launch when ready");

  expect(services.feedback.spokenTexts).toEqual([]);
});

test("a live sample re-renders only the live readouts", async () => {
  const renderText = jest.spyOn(appText, "AppText");
  await renderAppReadyToRace();
  await startRun("speedRun");
  await advanceTime(6000);

  renderText.mockClear();
  await advanceTime(40);

  expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual([
    "mph",
    "Max so far · 4 s",
  ]);
});

test("the chart cursor moves the route marker without rebuilding a path", async () => {
  await openSavedSpeedRun();
  await findLabel(/^Route trace/);
  const initialX = screen.getByTestId("routeCursor").props.cx;
  const builders = [
    jest.spyOn(chartGeometry, "buildChartGeometry"),
    jest.spyOn(routeGeometry, "createRouteProjection"),
  ];

  await act(async () =>
    fireGestureHandler(getByGestureTestId("chartCursor"), [{ x: 60 }, { x: 70 }]),
  );

  expect(screen.getByTestId("routeCursor").props.cx).toBeLessThan(initialX);
  expect(builders.flatMap((builder) => builder.mock.calls)).toEqual([]);
});

test("the racer can switch from the map to the trace", async () => {
  await openSavedSpeedRun({ adapters: { routeMap: createFakeRouteMap({ isOnline: true }) } });
  await findLabel(/^Route map/);

  await pressControl("radio", "Trace");

  expect(screen.getByLabelText(/^Route trace/)).toBeOnTheScreen();
});

test("Run again re-arms in one tap and keeps the screen awake", async () => {
  const { services, garage } = await renderAppReadyToRace();
  await runTask(() => insertRun(services.database, garage));
  await pressButton(/Last pass/);

  await pressButton("Run again");

  expect(await findText("Armed — launch when ready")).toBeOnTheScreen();
  expect(services.feedback.isScreenAwake()).toBe(true);
});

test("a denied Bluetooth permission leads to Settings", async () => {
  const { services } = await renderApp();
  services.loggerLink.setAccessError("bluetoothDenied");

  await pressButton("Logger: Disconnected");
  await pressButton("Open Settings");

  expect(services.linking.openedUrls).toEqual(["app-settings:"]);
});
