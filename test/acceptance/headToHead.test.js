import { screen } from "@testing-library/react-native";
import { randomLcg } from "d3-random";
import { systemClock } from "../../src/adapters/systemClock";
import { buildRematchOptions } from "../../src/services/headToHead/lobby";
import { createFakePeerLinkPair } from "../fakes/fakePeerLink";
import { createRacer } from "../fixtures/raceHarness";
import { UNLIMITED_RANGE } from "../fixtures/recordingHarness";
import { buildPassSamples } from "../fixtures/samples";
import {
  findText,
  pressButton,
  pressControl,
  renderAppReadyToRace,
  runTask,
  waitUntil,
} from "./renderApp";

/** Renders Alex's phone. Sam's phone runs the same services without screens. */
const renderAppWithOpponent = async () => {
  const { links, network } = createFakePeerLinkPair({
    clock: systemClock,
    getRandom: randomLcg(1),
  });
  const app = await renderAppReadyToRace({
    adapters: { peerLink: links[0] },
    raceBoxOptions: UNLIMITED_RANGE,
  });
  const opponent = await createRacer({
    name: "Sam",
    reactionMs: 600,
    peerLink: links[1],
    clock: { ...systemClock, waitUntil, waitForResult: (promise) => runTask(() => promise) },
  });
  return { ...app, network, opponent };
};

const runRace = async ({ opponent, raceBox, services }) => {
  await opponent.armCar();
  await pressButton("Start");
  await waitUntil(() => services.recordingService.getState().lamps.green);
  raceBox.car.planSamples(buildPassSamples({ launchAt: Date.now() + 160 }));
};

test("check 10: an opponent who disconnects before acknowledging is not received", async () => {
  const app = await renderAppWithOpponent();
  app.network.setInterceptor(({ senderIndex, message, text, deliverText }) =>
    senderIndex === 1 && message.type === "saveAck"
      ? app.network.dropConnection()
      : deliverText(text),
  );
  app.opponent.findOpponent({ isHost: true });
  await pressButton("Head-to-Head");
  await pressButton("Join");
  await pressButton("Race Sam #42");
  await waitUntil(() => app.opponent.lobby.getState().joinRequest);
  app.opponent.lobby.acceptGuest();

  await runRace(app);

  expect(await findText("not received")).toBeOnTheScreen();
  expect(screen.getByText("Race aborted · your run is saved")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^132 ft\. Left lane: —\. Right lane: 2\.15\d/)).toBeOnTheScreen();
});

test("a host wins from the chosen lane, and Run again restages the same opponent", async () => {
  const app = await renderAppWithOpponent();
  const { opponent } = app;
  await pressButton("Head-to-Head");
  await pressButton("Host");
  await pressControl("radio", "Right lane");
  opponent.findOpponent({ isHost: false });
  opponent.lobby.inviteHost(await waitUntil(() => opponent.lobby.getState().hosts[0]));
  await pressButton("Accept");

  await runRace(app);

  expect(await findText("Saved on both phones")).toBeOnTheScreen();
  expect(screen.getByText("Alex wins")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Reaction\. Left lane: 0\.6/)).toBeOnTheScreen();
  expect(app.services.feedback.spokenTexts.at(-1)).toMatch(/^You win by /);

  await pressButton("Run again");
  opponent.findOpponent(buildRematchOptions(opponent.getSession().record));

  expect(await findText("Hold still to stage")).toBeOnTheScreen();
  expect(screen.getByText("Sam")).toBeOnTheScreen();
});
