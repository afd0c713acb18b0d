import { screen } from "@testing-library/react-native";
import { RUN_MODES } from "../../src/constants/runs";
import { fillField, findLabel, pressButton, renderAppReadyToRace } from "./renderApp";

test("Back asks before it drops a typed dial, which can then still be used", async () => {
  await renderAppReadyToRace();
  await pressButton(RUN_MODES.race.description);
  await pressButton("Dial-in, No dial");
  await fillField("Your dial, s", "2,6");

  await pressButton("Back");
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  await pressButton("Keep editing");
  await pressButton("Use 2.60");

  expect(await findLabel(/^Dial-in, 2\.60/)).toBeOnTheScreen();
});
