import { screen } from "@testing-library/react-native";
import { simulateOfflineSubscriber } from "../../dev/scenarios/storeScenarios";
import {
  advanceTime,
  findLabel,
  findText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderAppReadyToRace,
  renderFreshInstall,
  runTask,
} from "./renderApp";

const PAYWALL_TITLE = "Record every pass";
/** On a fresh install, the prerequisite after the Paywall. */
const NEXT_GATE_TEXT = "Save driver";

const openPaywall = async (faults) => {
  const { services } = await renderApp();
  Object.assign(services.subscriptionService.faults, faults);
  await pressButton("Drag");
  await findText(PAYWALL_TITLE);
  return services;
};

const renderOfflineSubscriber = async (ageHours) => {
  const { services } = await renderApp();
  await runTask(() => simulateOfflineSubscriber(services, ageHours));
  return services;
};

describe("Paywall", () => {
  test("check 1: on a fresh install, tapping Drag opens the Paywall", async () => {
    await renderFreshInstall();

    await pressButton("Drag");

    expect(await findLabel("Annual, $39.99 a year, $3.33 a month, Save 33%")).toBeChecked();
    expect(screen.getByText("$4.99 / mo")).toBeOnTheScreen();
  });

  test("a purchase continues to the tapped mode", async () => {
    const { services } = await renderAppReadyToRace();
    await runTask(services.subscriptionService.expireSubscription);
    await pressButton("Speed Run");
    await findText("Your subscription has ended");

    await pressControl("radio", /^Monthly/);
    await pressButton("Subscribe");
    await findText("Start");

    expect(screen.getByText(/Speed Run/)).toBeOnTheScreen();
    expect(services.store.getState().entitlement.plan).toBe("monthly");
  });

  test("Subscribe is disabled while prices load", async () => {
    await openPaywall({ delayMs: 10_000 });

    expect(screen.getByText("Getting prices…")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
  });

  test("an unreachable store can be retried", async () => {
    const { subscriptionService } = await openPaywall({ isUnreachable: true });
    await findText("Can't reach the store");

    subscriptionService.faults.isUnreachable = false;
    await pressButton("Try again");

    expect(await findText("$39.99 / yr")).toBeOnTheScreen();
  });

  test.each([
    ["purchaseCancelled", "You haven't been charged."],
    ["purchaseRefused", "The store refused the purchase"],
    ["purchaseUnverified", "Couldn't confirm the purchase"],
  ])("stays open with a message after %s", async (purchaseErrorCode, expectedText) => {
    await openPaywall({ purchaseErrorCode });

    await pressButton("Subscribe");

    expect(await findText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
  });

  test("continues when a pending purchase is approved", async () => {
    const { subscriptionService } = await openPaywall({ purchaseErrorCode: "purchasePending" });
    await pressButton("Subscribe");
    await findText("Waiting for approval");

    await runTask(() => subscriptionService.activateSubscription("annual"));

    expect(await findText(NEXT_GATE_TEXT)).toBeOnTheScreen();
  });

  test("offers no second purchase when reopened while one is pending", async () => {
    await openPaywall({ purchaseErrorCode: "purchasePending" });
    await pressButton("Subscribe");
    await pressButton("Close");

    await pressButton("Drag");

    expect(await findText("Waiting for approval")).toBeOnTheScreen();
    expect(screen.queryByText("Subscribe")).not.toBeOnTheScreen();
  });

  test("says when there is nothing to restore", async () => {
    await openPaywall();

    await pressButton("Restore purchases");

    expect(await findText("Nothing to restore")).toBeOnTheScreen();
  });

  test("continues after a restore", async () => {
    const { subscriptionService } = await openPaywall();
    await findText("$39.99 / yr");
    await subscriptionService.saveSubscription("annual");

    await pressButton("Restore purchases");

    expect(await findText(NEXT_GATE_TEXT)).toBeOnTheScreen();
  });

  test("opens the terms and the privacy policy", async () => {
    const { linking } = await openPaywall();

    await pressControl("link", "Terms");
    await pressControl("link", "Privacy");

    expect(linking.openedUrls).toEqual([
      "https://slipline.example/terms",
      "https://slipline.example/privacy",
    ]);
  });

  test.each([
    [73, "Go online to record again"],
    [-24, "This phone's clock went back"],
  ])("with a cache age of %d h, offers a recheck and no plan", async (ageHours, expectedText) => {
    await renderOfflineSubscriber(ageHours);

    await pressButton("Drag");
    await findText(expectedText);
    await pressButton("Check now");

    expect(await findText("Still can't reach the store.")).toBeOnTheScreen();
    expect(screen.queryByText("Subscribe")).not.toBeOnTheScreen();
  });

  test("continues when a slow recheck confirms the subscription", async () => {
    const { subscriptionService } = await renderOfflineSubscriber(73);
    Object.assign(subscriptionService.faults, { isUnreachable: false, delayMs: 5000 });
    await pressButton("Drag");
    await findText("Checking your subscription…");

    await advanceTime(5000);

    expect(await findText(NEXT_GATE_TEXT)).toBeOnTheScreen();
  });
});

test.each([
  [47, 0],
  [49, 1],
])("after %d h offline, the Race tab shows %d warnings", async (ageHours, expectedCount) => {
  await renderOfflineSubscriber(ageHours);

  expect(screen.queryAllByText("Go online to keep recording")).toHaveLength(expectedCount);
});

test("an active subscription can be managed from the Driver tab", async () => {
  const { services } = await renderApp();
  await openTab("Driver");
  await pressButton("Subscription, Not subscribed");
  await pressButton("See plans");
  await pressButton("Subscribe");

  await pressButton("Manage subscription");

  expect(screen.getByLabelText("Current period ends: Jan 9, 2028")).toBeOnTheScreen();
  expect(services.linking.openedUrls).toEqual(["https://store.example/subscriptions/annual"]);
});
