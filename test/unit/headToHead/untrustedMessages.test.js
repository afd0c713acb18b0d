import fc from "fast-check";
import { decodeMessage } from "../../../src/services/headToHead/peerMessages";
import { buildSummary } from "../../fixtures/headToHeadRecords";
import { createRaceHarness } from "../../fixtures/raceHarness";

const OTHER_SESSION_ID = "7d0f6a52-3c1b-4e8e-b0a4-5b1f2f6c9e10";

const encodeSummary = (summaryFields, messageFields) =>
  JSON.stringify({
    version: 2,
    type: "runSummary",
    sessionId: OTHER_SESSION_ID,
    summary: { ...buildSummary(), ...summaryFields },
    ...messageFields,
  });

const listInvalidTexts = (sessionId) => {
  const encodeFields = (summaryFields) => encodeSummary(summaryFields, { sessionId });
  return {
    "empty text": "",
    "truncated JSON": encodeFields({}).slice(0, 80),
    null: "null",
    "an array": "[1]",
    "no version": '{"type":"heartbeat"}',
    "an unknown type": '{"version":2,"type":"constructor"}',
    "a null summary": encodeSummary({}, { sessionId, summary: null }),
    "a number as text": encodeFields({ reactionMs: "150" }),
    "an infinite number": encodeFields({ peakAccelG: "x" }).replace('"x"', "1e999"),
    "an unknown quality": encodeFields({ quality: "perfect" }),
    "an unknown summary field": encodeFields({ lat: 35.2 }),
    "a missing split": encodeFields({ splits: buildSummary().splits.slice(1) }),
    "null splits": encodeFields({ splits: [null, null, null] }),
    "a 41-character name": encodeFields({
      racer: { name: "x".repeat(41), racingNumber: null, vehicleName: "Car" },
    }),
    "a megabyte of padding": encodeFields({}) + " ".repeat(1_000_000),
  };
};

describe("decodeMessage", () => {
  test("accepts a valid runSummary", () => {
    expect(decodeMessage(encodeSummary())).toMatchObject({ summary: { reactionMs: 150 } });
  });

  test.each(Object.keys(listInvalidTexts(OTHER_SESSION_ID)))("rejects %s", (label) => {
    expect(decodeMessage(listInvalidTexts(OTHER_SESSION_ID)[label])).toBeNull();
  });

  test("does not throw, whatever value a summary field has", () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(buildSummary())), fc.jsonValue(), (key, value) => {
        expect(() => decodeMessage(encodeSummary({ [key]: value }))).not.toThrow();
      }),
      { seed: 2027, numRuns: 300 },
    );
  });
});

describe("a race", () => {
  /** Resolves to what each phone stored, without the values that depend on random latency. */
  const runRace = async (interceptor) => {
    const { racers, network, startRace, waitUntilClosed } = await createRaceHarness();
    network.setInterceptor(interceptor);
    await startRace();
    await waitUntilClosed();
    const runs = (await Promise.all(racers.map((racer) => racer.listRuns()))).flat();
    return runs.map(({ status, redLight, splits, session }) => ({
      run: { status, redLight, splits },
      state: session.state,
      peerRacer: session.peerRunSummary?.racer,
      peerSplits: session.peerRunSummary?.splits,
    }));
  };
  let expectedRecords;

  beforeAll(async () => {
    expectedRecords = await runRace(null);
  });

  test("completes without interference", () => {
    expect(expectedRecords).toMatchObject([
      { state: "complete", peerRacer: { name: "Sam" } },
      { state: "complete", peerRacer: { name: "Alex" } },
    ]);
  });

  test("ignores malformed and oversized messages", async () => {
    const records = await runRace(({ message, text, deliverText }) => {
      Object.values(listInvalidTexts(message.sessionId)).forEach(deliverText);
      deliverText(text);
    });

    expect(records).toEqual(expectedRecords);
  });

  test("ignores duplicates, also when every earlier message is repeated in reverse", async () => {
    const textsBySender = [[], []];

    const records = await runRace(({ senderIndex, message, text, deliverText }) => {
      const texts = textsBySender[senderIndex];
      const isRepeat = texts.includes(text);
      if (!isRepeat) texts.unshift(text);
      deliverText(text);
      if (!isRepeat || message.type === "heartbeat") texts.forEach(deliverText);
    });

    expect(records).toEqual(expectedRecords);
  });

  test("ignores a treeAck, runSummary or saveAck that arrives before the tree", async () => {
    const records = await runRace(({ message, text, deliverText }) => {
      if (message.type === "laneStatus" && !message.lamps.stage) {
        deliverText(JSON.stringify({ ...message, type: "treeAck", greenAt: 0 }));
        deliverText(encodeSummary({}, { sessionId: message.sessionId }));
        deliverText(JSON.stringify({ ...message, type: "saveAck" }));
      }
      deliverText(text);
    });

    expect(records).toEqual(expectedRecords);
  });

  test("ignores a treeStart whose greenAt disagrees with the guest's logger", async () => {
    const records = await runRace(({ message, text, deliverText }) => {
      if (message.type === "treeStart")
        deliverText(JSON.stringify({ ...message, greenAt: message.greenAt + 2000 }));
      deliverText(text);
    });

    expect(records).toEqual(expectedRecords);
  });

  test("ignores the messages of another race", async () => {
    const records = await runRace(({ text, deliverText }) => {
      deliverText(encodeSummary());
      for (const type of ["saveAck", "leave"])
        deliverText(
          JSON.stringify({ version: 2, type, sessionId: OTHER_SESSION_ID, reason: "cancelled" }),
        );
      deliverText(text);
    });

    expect(records).toEqual(expectedRecords);
  });
});

test("a host that reuses a sessionId cannot change the earlier slip", async () => {
  const race = await createRaceHarness();
  await race.startRace();
  await race.waitUntilClosed();
  const expectedRuns = await race.guest.listRuns();
  race.network.setInterceptor(({ message, deliverText }) =>
    deliverText(JSON.stringify({ ...message, sessionId: expectedRuns[0].h2hSessionId })),
  );

  await race.inviteHost();
  await race.waitForLobby(race.host, "deciding");
  race.host.lobby.acceptGuest();
  await race.clock.waitUntil(() => race.guest.getSession()?.isClosed);

  expect(await race.guest.listRuns()).toEqual(expectedRuns);
});
