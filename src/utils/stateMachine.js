import { createObservable } from "./observable";

/**
 * An observable whose `name` follows `transitions`: { [stateName]: { [eventName]: nextStateName } }.
 * `sendEvent` returns false, and changes nothing, when the current state does not accept the event.
 */
export const createStateMachine = ({ transitions, initialState }) => {
  const observable = createObservable(initialState);

  const sendEvent = (eventName, changedFields = {}) => {
    const name = transitions[observable.getState().name][eventName];
    if (name === undefined) return false;
    observable.updateState({ ...changedFields, name });
    return true;
  };

  const isInState = (...names) => names.includes(observable.getState().name);

  return { ...observable, sendEvent, isInState };
};
