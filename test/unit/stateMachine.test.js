import { createStateMachine } from "../../src/utils/stateMachine";

const createMachine = () =>
  createStateMachine({
    transitions: { idle: { start: "running" }, running: { stop: "stopped" }, stopped: {} },
    initialState: { stateName: "idle" },
  });

test("an event of another state is refused", () => {
  expect(createMachine().sendEvent("stop")).toBe(false);
});

test("an unknown event throws", () => {
  expect(() => createMachine().sendEvent("strat")).toThrow("Unknown eventName=strat");
});

test("a transition that a listener causes is delivered after the current one", () => {
  const machine = createMachine();
  const stateNames = [];
  machine.subscribe(() => machine.sendEvent("stop"));
  machine.subscribe(({ stateName }) => stateNames.push(stateName));

  machine.sendEvent("start");

  expect(stateNames).toEqual(["running", "stopped"]);
});
