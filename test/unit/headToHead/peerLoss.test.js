import { cross, range } from "d3-array";
import { randomLcg } from "d3-random";
import { createRaceHarness } from "../../fixtures/raceHarness";

const SEED = 2027;
const ROLES = ["host", "guest"];

/** How many messages of each type a phone sends in one race. Only the first heartbeat is counted. */
const SHARED_MESSAGE_COUNTS = { heartbeat: 1, laneStatus: 3, runSummary: 1, saveAck: 1 };
const MESSAGE_COUNTS = {
  host: { ...SHARED_MESSAGE_COUNTS, joinAccept: 1, clockPing: 5, treeStart: 1 },
  guest: { ...SHARED_MESSAGE_COUNTS, joinRequest: 1, clockPong: 5, treeAck: 1 },
};

const MESSAGE_KEYS = ROLES.flatMap((role) =>
  Object.entries(MESSAGE_COUNTS[role]).flatMap(([type, count]) =>
    range(1, count + 1).map((ordinal) => `${role} ${type} ${ordinal}`),
  ),
);

const getRandom = randomLcg(SEED);
const LOSSES = cross(MESSAGE_KEYS, ["before", "after"], (messageKey, timing) => ({
  messageKey,
  timing,
  isSilent: getRandom() < 0.5,
  seed: getRandom(),
}));

/** Returns a function that names each delivery as in MESSAGE_KEYS. A resent laneStatus keeps its name. */
const createMessageCounter = () => {
  const counts = {};
  return ({ senderIndex, message }) => {
    const prefix = `${ROLES[senderIndex]} ${message.type}`;
    counts[prefix] = message.revision ?? (counts[prefix] ?? 0) + 1;
    return `${prefix} ${counts[prefix]}`;
  };
};

const isFinished = (racer) =>
  racer.getSession()?.isClosed ?? ["hosting", "failed"].includes(racer.lobby.getState().stateName);

/** Both racers carry on for as long as their phones let them. Rejects if a phone hangs. */
const runRaceWithLoss = async ({ messageKey, timing, isSilent, seed }) => {
  const { host, guest, racers, clock, network, inviteHost } = await createRaceHarness({ seed });
  const getMessageKey = createMessageCounter();
  let isLost = false;
  network.setInterceptor((delivery) => {
    isLost = getMessageKey(delivery) === messageKey;
    if (!isLost || timing === "after") delivery.deliverText(delivery.text);
    if (isLost) network.dropConnection({ isSilent });
  });

  await inviteHost();
  await clock.waitUntil(() => isLost || host.lobby.getState().stateName === "deciding");
  host.lobby.acceptGuest();
  await clock.waitUntil(() => isLost || guest.getSession());
  for (const racer of racers) await racer.armCar();
  await clock.waitUntil(() => isLost && racers.every(isFinished), 45_000);
  return racers;
};

test("MESSAGE_KEYS lists every message of a race", async () => {
  const { network, startRace, waitUntilClosed } = await createRaceHarness();
  const getMessageKey = createMessageCounter();
  const messageKeys = new Set();
  network.setInterceptor((delivery) => {
    messageKeys.add(getMessageKey(delivery).replace(/(heartbeat|runSummary) \d+/, "$1 1"));
    delivery.deliverText(delivery.text);
  });

  await startRace();
  await waitUntilClosed();

  expect(messageKeys).toEqual(new Set(MESSAGE_KEYS));
});

describe.each(LOSSES)("peer lost $timing $messageKey, isSilent=$isSilent", (loss) => {
  let phones;

  beforeAll(async () => {
    const racers = await runRaceWithLoss(loss);
    phones = await Promise.all(
      racers.map(async (racer) => ({
        hasLaunched: racer.greenShownAt !== undefined,
        runs: await racer.listRuns(),
        sessions: await racer.listSessions(),
      })),
    );
  });

  test("every pass is saved, with its lane of an ended session", () => {
    const savedRun = { status: "saved", quality: "good" };
    const endedSession = {
      state: expect.stringMatching(/^(complete|aborted)$/),
      localRunSummary: savedRun,
    };

    for (const { hasLaunched, runs, sessions } of phones) {
      expect(runs).toMatchObject(hasLaunched ? [savedRun] : []);
      expect(sessions).toMatchObject(hasLaunched ? [endedSession] : []);
    }
  });

  test("no phone is complete unless both have saved both summaries", () => {
    const sessions = phones.map(({ sessions: [session] }) => session);
    const isAnyComplete = sessions.some((session) => session?.state === "complete");
    const haveBothSaved = sessions.every(
      (session) => session?.localSaved && session.peerRunSummary,
    );

    expect({ isAnyComplete, haveBothSaved }).not.toEqual({
      isAnyComplete: true,
      haveBothSaved: false,
    });
  });
});
