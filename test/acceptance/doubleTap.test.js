import { screen } from "@testing-library/react-native";
import { TAB_ROLE } from "../../src/components/Touchable";
import { insertRun } from "../fixtures/records";
import {
  advanceTime,
  findText,
  pressButton,
  pressControl,
  renderApp,
  renderAppReadyToRace,
  runTask,
} from "./renderApp";

const FOOTER_POSITION = { pageX: 300, pageY: 790 };

describe("after a tap on the tutorial's last Next", () => {
  beforeEach(async () => {
    await renderApp({ isFirstLaunch: true });
    await pressControl(TAB_ROLE, "Page 3 of 5");
    // A repeated tap on the same control counts.
    await pressButton("Next", FOOTER_POSITION);
    await pressButton("Next", FOOTER_POSITION);
  });

  test("a second tap that lands on Done is ignored", async () => {
    await pressButton("Done", { pageX: 308, pageY: 795 });

    expect(screen.getByText("Keep a backup")).toBeOnTheScreen();
  });

  test("a later tap on Done counts", async () => {
    await advanceTime(500);
    await pressButton("Done", FOOTER_POSITION);

    expect(screen.queryByText("Keep a backup")).not.toBeOnTheScreen();
  });

  test("an immediate tap elsewhere on Done counts", async () => {
    await pressButton("Done", { ...FOOTER_POSITION, pageX: 200 });

    expect(screen.queryByText("Keep a backup")).not.toBeOnTheScreen();
  });
});

test("a double tap on a sheet's Save does not press Run again under it", async () => {
  const { services, garage } = await renderAppReadyToRace();
  await runTask(() => insertRun(services.database, garage));
  await pressButton(/Last pass/);
  await pressButton("Change setup");

  await pressButton("Save", FOOTER_POSITION);
  await pressButton("Run again", FOOTER_POSITION);
  await advanceTime(5000);

  expect(services.recordingService.getState().stateName).toBe("idle");
  expect(await findText("Peak G")).toBeOnTheScreen();
});
