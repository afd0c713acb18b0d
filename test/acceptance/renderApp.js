import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { systemClock } from "../../src/adapters/systemClock";
import { App } from "../../src/App";
import { TAB_ROLE } from "../../src/components/Touchable";
import { connectAndConfigureLogger } from "../fixtures/recordingHarness";
import { insertGarage } from "../fixtures/records";
import { createTestPhone } from "../fixtures/testPhone";

const STEP_MS = 100;

/** Advances the fake timers and renders what follows. */
export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Advances the fake timers until getValue() is truthy, and returns that value. */
export const waitUntil = async (getValue, timeoutMs = 90_000) => {
  for (let elapsedMs = 0; elapsedMs <= timeoutMs; elapsedMs += STEP_MS) {
    const value = getValue();
    if (value) return value;
    await advanceTime(STEP_MS);
  }
  const visibleTexts = screen
    .queryAllByText(/./)
    .map((element) => element.children.filter((child) => typeof child === "string").join(""));
  throw new Error(
    `Still falsy after timeoutMs=${timeoutMs}: ${getValue}\nOn screen: ${visibleTexts.join(" | ")}`,
  );
};

/** Runs an async service call to its end under the fake timers. */
export const runTask = async (task) => {
  let promise;
  let isSettled = false;
  await act(async () => {
    promise = task();
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
  });
  await waitUntil(() => isSettled);
  await advanceTime(STEP_MS);
  return promise;
};

export const findText = (text) => waitUntil(() => screen.queryAllByText(text).at(-1));

export const findLabel = (label) => waitUntil(() => screen.queryAllByLabelText(label).at(-1));

/** `position` is { pageX, pageY }. Without it, the press is a screen reader's activation. */
export const firePress = (control, position) =>
  fireEvent.press(control, { nativeEvent: { ...position, timestamp: Date.now() } });

/** Waits until the control is enabled, then presses it. The topmost match wins. */
export const pressControl = async (role, name, position) => {
  const control = await waitUntil(() =>
    screen.queryAllByRole(role, { name, disabled: false }).at(-1),
  );
  // The handler's promise is not returned, because it can depend on timers that have not advanced.
  await act(async () => {
    firePress(control, position);
  });
  await advanceTime(STEP_MS);
};

export const pressButton = (name, position) => pressControl("button", name, position);

export const openTab = (name) => pressControl(TAB_ROLE, TAB_ROLE === "tab" ? name : `${name}, tab`);

export const fillField = async (label, text) => {
  const field = await findLabel(label);
  await act(async () => fireEvent.changeText(field, text));
};

const markTutorialSeen = (keyValueStorage) =>
  keyValueStorage.setItem(
    "persist:slipline",
    JSON.stringify({ preferences: JSON.stringify({ hasSeenTutorial: true }) }),
  );

/**
 * Renders the whole App without any records. Only a first launch opens the tutorial. `adapters`
 * replace the test phone's own.
 */
export const renderApp = async ({ adapters, isFirstLaunch = false, ...phoneOptions } = {}) => {
  jest.useFakeTimers({ now: new Date("2027-01-09T18:00:00Z") });
  const phone = await createTestPhone({ clock: systemClock, ...phoneOptions });
  const handleStartup = jest.fn();

  const appAdapters = phone.createAdapters(adapters);
  if (!isFirstLaunch) await markTutorialSeen(appAdapters.keyValueStorage);

  const app = <App adapters={appAdapters} onStartup={handleStartup} />;
  /** As Android does when it recreates the activity: the services live on. */
  const remountApp = () => {
    screen.unmount();
    render(app);
  };

  render(app);

  const [{ services }] = await waitUntil(() => handleStartup.mock.lastCall);
  await advanceTime(STEP_MS);
  return { ...phone, services, remountApp };
};

/** Renders the App's first launch, and closes the tutorial. */
export const renderFreshInstall = async () => {
  const phone = await renderApp({ isFirstLaunch: true });
  await pressButton("Finish later");
  return phone;
};

/** Renders the App for a subscribed racer with a driver, a vehicle and a configured logger. */
export const renderAppReadyToRace = async (options) => {
  const { services, ...phone } = await renderApp(options);
  const garage = await runTask(() => insertGarage(services.database));
  await runTask(() => services.entitlementService.purchasePlan("annual"));
  await runTask(() => connectAndConfigureLogger(services, phone.raceBox));
  return { ...phone, services, garage };
};
