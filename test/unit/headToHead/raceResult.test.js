import {
  describeRaceResult,
  formatShortResult,
  getRaceResult,
} from "../../../src/services/headToHead/raceResult";
import { buildSession } from "../../fixtures/headToHeadRecords";

const INCOMPLETE = { elapsedMs: null };

test.each([
  [
    "the first car to the line wins",
    { local: { elapsedMs: 2100 }, peer: { elapsedMs: 2141 } },
    ["Alex wins", "First by 0.041\u00A0s", "Won vs Sam"],
  ],
  [
    "a slower car that leaves first wins on a holeshot",
    { local: { reactionMs: 192, elapsedMs: 2098 }, peer: { reactionMs: 118, elapsedMs: 2131 } },
    ["Sam wins", "Holeshot · first by 0.041\u00A0s", "Lost vs Sam"],
  ],
  [
    "a margin of 0.010 s decides a race",
    { peer: { elapsedMs: 2110 } },
    ["Alex wins", "First by 0.010\u00A0s", "Won vs Sam"],
  ],
  [
    "a margin of 0.009 s is too close to call",
    { peer: { elapsedMs: 2109 } },
    ["Too close to call", "Less than 0.010\u00A0s apart at the line", "Too close vs Sam"],
  ],
  [
    "a red light loses, even to a car that does not finish",
    { local: { reactionMs: -1 }, peer: INCOMPLETE },
    ["Sam wins", "Alex went red", "Lost vs Sam"],
  ],
  [
    "the earlier of two red lights loses",
    { local: { reactionMs: -40 }, peer: { reactionMs: -120 } },
    ["Alex wins", "Both went red · Sam left first", "Won vs Sam"],
  ],
  [
    "two equal red lights have no winner",
    { local: { reactionMs: -40 }, peer: { reactionMs: -40, elapsedMs: 2500 } },
    ["Too close to call", "Both went red at the same moment", "Too close vs Sam"],
  ],
  [
    "an incomplete run loses",
    { peer: INCOMPLETE },
    ["Alex wins", "Sam did not finish", "Won vs Sam"],
  ],
  [
    "a run that did not run straight loses, although it was first",
    { local: { disqualification: "notStraight" }, peer: { elapsedMs: 2500 } },
    ["Sam wins", "Alex did not run straight", "Lost vs Sam"],
  ],
  [
    "a car that never launched loses",
    { peer: { ...INCOMPLETE, reactionMs: null, disqualification: "noLaunch" } },
    ["Alex wins", "Sam never launched", "Won vs Sam"],
  ],
  [
    "a run that did not run straight does not beat an incomplete one",
    { local: { disqualification: "notStraight" }, peer: INCOMPLETE },
    ["No result", "Alex did not run straight · Sam did not finish", "No result vs Sam"],
  ],
  [
    "two incomplete runs give no result",
    { local: INCOMPLETE, peer: INCOMPLETE },
    ["No result", "Neither car finished", "No result vs Sam"],
  ],
  [
    "a failed download gives no result",
    { peer: { ...INCOMPLETE, status: "failed" } },
    ["No result", "A pass could not be downloaded in time", "No result vs Sam"],
  ],
  [
    "an aborted session gives no result, although the peer's summary arrived",
    { state: "aborted", peer: { elapsedMs: 2500 } },
    ["No result", "The race ended before both phones had saved it", "No result vs Sam"],
  ],
])("%s", (_, sessionOptions, expectedTexts) => {
  const session = buildSession(sessionOptions);

  const { headline, detail } = describeRaceResult(getRaceResult(session));

  expect([headline, detail, formatShortResult(session)]).toEqual(expectedTexts);
});

test("the guest is in the lane that the host did not take", () => {
  const { lanes } = getRaceResult(buildSession({ isHost: false, laneHost: "left" }));

  expect(lanes).toMatchObject([
    { lane: "left", isLocal: false, racer: { name: "Sam" } },
    { lane: "right", isLocal: true, racer: { name: "Alex" } },
  ]);
});

test("a slip shows its stored result, whatever the current rules would decide", () => {
  const result = { reason: "firstToFinish", winnerLane: "right", marginMs: 5 };

  expect(formatShortResult(buildSession({ result }))).toBe("Lost vs Sam");
});
