import { screen } from "@testing-library/react-native";
import { insertGarage, insertRun } from "../fixtures/records";
import { buildPassSamples } from "../fixtures/samples";
import { findLabel, findText, pressButton, pressControl, renderApp, runTask } from "./renderApp";

const DRIVE_LOSS = { startMs: 600, durationMs: 300, fraction: 0.6 };

test("a pass that lost drive is slower than the best and quicker than a lifted last pass", async () => {
  const { database } = (await renderApp()).services;
  await runTask(async () => {
    const garage = await insertGarage(database);
    for (const [startedAt, options] of [{}, { liftAtM: 12 }, { driveLoss: DRIVE_LOSS }].entries())
      await insertRun(database, { ...garage, startedAt, samples: buildPassSamples(options) });
  });
  await pressButton(/Last pass/);

  expect(await findLabel(/^Chart of G against time.* Lost drive at 0\.5/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^132 ft\..* vs best: \+0\.10\d$/)).toBeOnTheScreen();

  await pressControl("radio", "vs last");

  expect(await findText(/^Last pass, .* Lifted$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^132 ft\..* vs last: −0\.\d{3}$/)).toBeOnTheScreen();
});
