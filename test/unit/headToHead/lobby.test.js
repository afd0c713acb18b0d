import { buildRematchOptions } from "../../../src/services/headToHead/lobby";
import { createRaceHarness } from "../../fixtures/raceHarness";

test("a guest sees the host's name, and the host sees who is asking", async () => {
  const { host, guest, inviteHost, waitForLobby } = await createRaceHarness();

  await inviteHost();
  await waitForLobby(host, "deciding");

  expect(guest.lobby.getState().invitedHost.name).toBe("Alex #42");
  expect(host.lobby.getState().joinRequest.racer).toEqual({
    name: "Sam",
    racingNumber: "42",
    vehicleName: "Blue Nova",
  });
});

test("the guest learns the host's lane choice", async () => {
  const { host, guest, inviteHost, waitForLobby } = await createRaceHarness();
  await inviteHost();
  await waitForLobby(host, "deciding");

  host.lobby.setHostLane("right");
  host.lobby.acceptGuest();
  await waitForLobby(guest, "paired");

  expect(guest.getSession().pairing).toMatchObject({ isHost: false, laneHost: "right" });
});

test("a declined guest is told, and the host keeps hosting", async () => {
  const { host, guest, inviteHost, waitForLobby } = await createRaceHarness();
  await inviteHost();
  await waitForLobby(host, "deciding");

  host.lobby.declineGuest();
  await waitForLobby(guest, "failed");

  expect(guest.lobby.getState().errorCode).toBe("declined");
  expect(host.lobby.getState().stateName).toBe("hosting");
});

test("an invitation times out after 30 s without an answer", async () => {
  const { guest, clock, inviteHost } = await createRaceHarness();

  await inviteHost();
  await clock.advanceTime(31_000);

  expect(guest.lobby.getState()).toMatchObject({
    stateName: "failed",
    errorCode: "invitationTimeout",
  });
});

test("a withdrawn invitation disappears from the host's lobby", async () => {
  const { host, guest, clock, inviteHost, waitForLobby } = await createRaceHarness();
  await inviteHost();
  await waitForLobby(host, "deciding");

  guest.service.leaveRace();
  await clock.advanceTime(2000);

  expect(host.lobby.getState()).toMatchObject({ stateName: "hosting", joinRequest: null });
});

test("both phones report another protocol version", async () => {
  const { racers, clock, network, inviteHost } = await createRaceHarness();
  network.setInterceptor(({ message, deliverText }) =>
    deliverText(JSON.stringify({ ...message, version: 1 })),
  );

  await inviteHost();
  await clock.advanceTime(1000);

  expect(racers.map(({ lobby }) => lobby.getState().errorCode)).toEqual([
    "versionMismatch",
    "versionMismatch",
  ]);
});

test("a denied permission fails the search", async () => {
  const { host, network, waitForLobby } = await createRaceHarness();
  network.setAccessError("nearbyDenied");

  host.findOpponent({ isHost: true });
  await waitForLobby(host, "failed");

  expect(host.lobby.getState().errorCode).toBe("nearbyDenied");
});

test("a search reports nobody nearby after 15 s and ends after five minutes", async () => {
  const { guest, racers, clock } = await createRaceHarness();
  racers.forEach(({ raceBox }) => raceBox.setPowered(false));

  guest.findOpponent({ isHost: false });
  await clock.advanceTime(15_000);
  expect(guest.lobby.getState()).toMatchObject({ stateName: "discovering", isSearchEmpty: true });

  await clock.advanceTime(285_000);
  expect(guest.lobby.getState()).toMatchObject({ stateName: "failed", errorCode: "searchTimeout" });
});

test("a rematch pairs the same phones without a question, and stores a second slip", async () => {
  const { guest, racers, startRace, waitForSessions, waitUntilClosed } = await createRaceHarness();
  await startRace();
  await waitUntilClosed();

  racers.forEach((racer) => racer.findOpponent(buildRematchOptions(racer.getSession().record)));
  await waitForSessions("lobby");
  for (const racer of racers) await racer.armCar();
  await waitUntilClosed();

  expect(await guest.listSessions()).toMatchObject([{ state: "complete" }, { state: "complete" }]);
});

test("a host that awaits a rematch is still asked about another phone", async () => {
  const { host, guest, clock } = await createRaceHarness();
  const rematch = { deviceId: "0b9d3c1e-52c7-4f0a-9a55-0f4e6f1d2a77", name: "Jo" };
  host.findOpponent({ isHost: true, rematch });
  guest.findOpponent({ isHost: false });
  await clock.advanceTime(500);

  guest.lobby.inviteHost(guest.lobby.getState().hosts[0]);
  await clock.advanceTime(1000);

  expect(host.lobby.getState().stateName).toBe("deciding");
});
