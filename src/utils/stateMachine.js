import { createObservable } from "./observable";

/**
 * An observable whose `stateName` follows `transitions`: { [stateName]: { [eventName]: stateName } }.
 * `sendEvent` returns false, and changes nothing, when the current state does not accept the event.
 * It throws for an event that no state accepts.
 */
export const createStateMachine = ({ transitions, initialState }) => {
  const observable = createObservable(initialState);
  const eventNames = Object.values(transitions).flatMap(Object.keys);

  const sendEvent = (eventName, changedFields = {}) => {
    if (!eventNames.includes(eventName)) throw new Error(`Unknown eventName=${eventName}`);

    const stateName = transitions[observable.getState().stateName][eventName];
    if (stateName === undefined) return false;
    observable.updateState({ ...changedFields, stateName });
    return true;
  };

  const isInState = (...stateNames) => stateNames.includes(observable.getState().stateName);

  return { ...observable, sendEvent, isInState };
};
