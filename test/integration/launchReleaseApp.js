import { render, screen } from "@testing-library/react-native";
import { ServicesProvider } from "../../src/contexts/ServicesContext";
import { waitUntil } from "../acceptance/renderApp";

// Each launch evaluates index.js again, as a new process does. Its imports hold no state of a
// launch, and evaluating them again would take seconds and load a second copy of React.
const REUSED_MODULE_PATHS = [
  "expo-splash-screen",
  "../../src/adapters/buildConfig",
  "../../src/adapters/phoneAdapters",
  "../../src/adapters/storeBilling",
  "../../src/App",
];

const registerRootComponent = jest.fn();

/** Returns the component that index.js registers. */
const evaluateEntry = () => {
  const expo = jest.requireActual("expo");
  jest.doMock("expo", () => ({ ...expo, registerRootComponent }));
  for (const path of REUSED_MODULE_PATHS) {
    const moduleExports = jest.requireActual(path);
    jest.doMock(path, () => moduleExports);
  }
  jest.isolateModules(() => require("../../index"));
  return registerRootComponent.mock.lastCall[0];
};

/** Starts index.js on the current native phone. remountApp acts as a recreated Android activity. */
export const launchReleaseApp = async () => {
  const RootComponent = evaluateEntry();

  const mountApp = async () => {
    render(<RootComponent />);
    const provider = await waitUntil(() => screen.UNSAFE_queryByType(ServicesProvider));
    return provider.props.services;
  };

  return {
    services: await mountApp(),
    remountApp: () => {
      screen.unmount();
      return mountApp();
    },
  };
};

/** Ends the process: nothing stays mounted and no timer fires. Storage is kept. */
export const killReleaseApp = () => {
  screen.unmount();
  jest.clearAllTimers();
};
