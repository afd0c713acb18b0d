import { describeTreeProblem } from "../../../src/components/recording/treeStatus";

test("a dropped link takes priority over an earlier stop reason", () => {
  const state = {
    stateName: "staging",
    isLinkUp: false,
    loggerProblem: "disconnected",
    treeStopReason: "carMoved",
  };
  expect(describeTreeProblem(state)).toBe("Out of range. Bring the car back.");
});

test("a tree that the dropped link stopped names that cause", () => {
  const state = {
    stateName: "staging",
    isLinkUp: false,
    loggerProblem: "disconnected",
    treeStopReason: "linkLost",
  };
  expect(describeTreeProblem(state)).toMatch("stopped because the logger went out of range");
});

test("the stop reason is hidden once the car is staged again", () => {
  const state = { stateName: "staged", isLinkUp: true, treeStopReason: "carMoved" };
  expect(describeTreeProblem(state)).toBeNull();
});

test("no message covers the lamps during the countdown", () => {
  const state = {
    stateName: "countdown",
    isLinkUp: false,
    loggerProblem: "disconnected",
    treeStopReason: null,
  };
  expect(describeTreeProblem(state)).toBeNull();
});
