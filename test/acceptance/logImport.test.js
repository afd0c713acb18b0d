import { act, screen } from "@testing-library/react-native";
import {
  buildSessionSamples,
  formatRaceBoxCsv,
  formatVbo,
  TIME_FORMATTERS,
} from "../fixtures/logFiles";
import { listAllRuns } from "../fixtures/records";
import { buildPassSamples } from "../fixtures/samples";
import {
  fillField,
  findText,
  firePress,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderAppReadyToRace,
  runTask,
  waitUntil,
} from "./renderApp";

const SAMPLES = buildSessionSamples([2.6, 2.2]);

const openImport = async () => {
  await openTab("Driver");
  await pressButton("Import a log");
};

const openLogFile = async (text) => {
  const { services } = await renderAppReadyToRace();
  services.files.setPickedFile("saturday.csv", text);
  await openImport();
  await pressButton("Choose a file");
  return services;
};

const listRuns = ({ database }) => runTask(() => listAllRuns(database));

test("imports the ticked pass, and marks it as already saved the next time", async () => {
  const services = await openLogFile(formatRaceBoxCsv(SAMPLES));

  await pressControl("radio", "Meters");
  await pressControl("checkbox", /, 2\.29\d,/);
  await pressButton("Import 1 pass");
  await pressButton("Import another log");

  await findText("Already saved");
  expect(screen.getByRole("checkbox", { name: /, 2\.15\d,.*Already saved/ })).toBeDisabled();
  expect(await listRuns(services)).toMatchObject([{ finishElapsedMs: expect.closeTo(2153, -1) }]);
});

test("asks for the date and the speed unit that a log leaves open", async () => {
  const services = await openLogFile(
    formatRaceBoxCsv(SAMPLES, {
      speedUnit: "mph",
      formatTime: TIME_FORMATTERS.elapsed,
      formatCoordinate: () => "",
    }),
  );

  await fillField("Date", "2026-08-15");
  await fillField("Time, roughly", "7:30 PM");
  await pressControl("radio", "mph");
  await pressControl("radio", "Not sure");
  await pressControl("radio", "Speed Run");
  await pressButton("Import 1 Speed Run");

  await findText("1 Speed Run imported");
  const [run] = await listRuns(services);
  expect(new Date(run.startedAt).toISOString()).toMatch(/^2026-08-16T00:30/);
  expect(run.stats.maxSpeedKmh).toBeCloseTo(113.5, 0);
});

test("a double tap imports once, and reports that import", async () => {
  await openLogFile(formatVbo(SAMPLES));
  const button = await waitUntil(() => screen.queryByRole("button", { name: "Import 2 passes" }));

  await act(async () => {
    firePress(button);
    firePress(button);
  });

  expect(await findText(/passes imported/)).toHaveTextContent("2 passes imported");
});

test("refuses a log whose times have lost their fractions, with that reason", async () => {
  const formatTime = (tMs) => TIME_FORMATTERS.local(tMs).slice(0, 19);

  await openLogFile(formatRaceBoxCsv(SAMPLES, { formatTime }));

  expect(await findText("The times have lost their fractions of a second")).toBeOnTheScreen();
});

test("offers no import without a subscription", async () => {
  await renderApp();

  await openImport();

  expect(await findText("Importing needs a subscription")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Choose a file" })).not.toBeOnTheScreen();
});

test("imports a recording found on the logger, and leaves it there", async () => {
  const { services, raceBox } = await renderAppReadyToRace();
  const launchAt = Date.parse("2027-01-09T16:00:00Z");
  raceBox.memory.storeRecording(buildPassSamples({ launchAt }));

  await pressButton("Drag");
  await pressButton("Start");
  await pressButton("Import them");
  await pressButton("Import 1 pass");

  await findText("Preflight");
  expect(await listRuns(services)).toMatchObject([{ launchAt, quality: "good" }]);
  expect(raceBox.memory.getRecordCount()).toBeGreaterThan(0);
});
