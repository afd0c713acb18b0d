import {
  describeRecordingChange,
  describeRunResult,
} from "../../../src/services/recording/announcements";
import { UNIT_SYSTEMS } from "../../../src/utils/units";

const GOOD_RUN = {
  quality: "good",
  redLight: false,
  reactionMs: null,
  finishElapsedMs: 2104,
  resultSpeedKmh: 115.5,
  splits: [{ distanceFt: 6, elapsedMs: 381 }],
  events: [],
};

test.each([
  [{ reactionMs: 142 }, "2.104 seconds. 115.5 kilometers an hour. Reaction 0.142. 6 foot 0.381."],
  [
    { reactionMs: -120, redLight: true },
    "Red light. 2.104 seconds. 115.5 kilometers an hour. 6 foot 0.381.",
  ],
  [{ finishElapsedMs: null }, "115.5 kilometers an hour."],
  [{ quality: "incomplete", finishElapsedMs: null, resultSpeedKmh: null }, "Run incomplete."],
])("a run with %j is announced as %j", (fields, expectedText) => {
  expect(describeRunResult({ run: { ...GOOD_RUN, ...fields } }, UNIT_SYSTEMS.metric).text).toBe(
    expectedText,
  );
});

test("a link lost during the ambers is not announced", () => {
  const state = { stateName: "countdown", run: { mode: "race" }, isLinkUp: true };

  expect(
    describeRecordingChange(state, { ...state, isLinkUp: false, loggerProblem: "disconnected" }),
  ).toBeNull();
});

test("a run that ends without a pass is announced", () => {
  const state = { stateName: "idle", run: { mode: "drag" }, outcome: "discarded" };

  expect(describeRecordingChange({ stateName: "downloading", isLinkUp: true }, state).text).toBe(
    "Run cancelled.",
  );
});

test("a discarded Head-to-Head run is not announced", () => {
  const state = { stateName: "idle", run: { mode: "h2h" }, outcome: "discarded" };

  expect(describeRecordingChange({ stateName: "downloading", isLinkUp: true }, state)).toBeNull();
});
