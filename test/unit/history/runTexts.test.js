import { listRunMarks } from "../../../src/services/history/runTexts";

const PLAIN_RUN = {
  mode: "race",
  status: "saved",
  quality: "good",
  isExcluded: false,
  redLight: false,
  reactionMs: null,
  session: null,
  events: [],
  tags: [],
};

test.each([
  ["a plain pass", {}, []],
  ["a reaction", { reactionMs: 142 }, ["RT\u00A00.142"]],
  ["a reaction of zero", { reactionMs: 0 }, ["RT\u00A00.000"]],
  ["a red light", { reactionMs: -38, redLight: true }, ["RED"]],
  ["a breakout", { dialMs: 2100, finishElapsedMs: 2099 }, ["BREAKOUT"]],
  ["a pass on its dial", { dialMs: 2100, finishElapsedMs: 2100 }, []],
  ["a failed run", { status: "failed" }, ["Failed"]],
  ["degraded data", { quality: "degraded" }, ["Degraded"]],
  ["an excluded pass", { isExcluded: true, tags: ["spun"] }, ["Not counted", "Spun"]],
  ["a finding", { events: [{ type: "driveLoss", costMs: 150 }] }, ["Lost drive"]],
  ["a tag that repeats the finding", { events: [{ type: "lift" }], tags: ["lifted"] }, ["Lifted"]],
])("marks %s", (_, fields, expectedTexts) => {
  expect(listRunMarks({ ...PLAIN_RUN, ...fields }).map(({ text }) => text)).toEqual(expectedTexts);
});
