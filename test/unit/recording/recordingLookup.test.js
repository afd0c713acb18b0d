import { selectRecordings } from "../../../src/services/recording/recordingLookup";

const RECORDINGS = [[{ tMs: 4000 }]];

test("an armed run without confirmedAt, as restored or from version 1, takes a recording that began late", () => {
  const appRecording = { state: "armed", armedAt: 0, confirmedAt: null };

  expect(selectRecordings(RECORDINGS, appRecording)).toEqual(RECORDINGS);
});

test.each([
  ["was acknowledged at once", { state: "armed", armedAt: 0, confirmedAt: 50 }],
  ["was never acknowledged", { state: "arming", armedAt: 0, confirmedAt: null }],
])("a run whose start %s takes no recording that began late", (_, appRecording) => {
  expect(selectRecordings(RECORDINGS, appRecording)).toEqual([]);
});
