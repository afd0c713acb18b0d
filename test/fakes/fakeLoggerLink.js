import { createLoggerLink } from "../../src/services/logger/loggerLink";
import { createSimulatedRadio } from "./raceBox/simulatedRadio";

/** The real LoggerLink over simulated RaceBoxes. `options` are those of createSimulatedRadio. */
export const createFakeLoggerLink = (options) => {
  const radio = createSimulatedRadio(options);
  return {
    ...createLoggerLink({ transport: radio, clock: options.clock }),
    setAccessError: radio.setAccessError,
  };
};
