import { test } from "./captureTest";

const PURCHASE_OUTCOMES = [
  { name: "cancelled", scenario: "Purchases are cancelled", text: "Cancelled" },
  { name: "refused", scenario: "Purchases are refused", text: "The store refused the purchase" },
  { name: "pending", scenario: "Purchases stay pending", text: "Waiting for approval" },
];

test("the Paywall", async ({ app, capture }) => {
  await app.runScenario("Store is unreachable");
  await app.pressButton("Drag");
  await app.waitForText("Can't reach the store");
  await capture("paywall-unreachable");
  await app.runScenario("Store is slow");
  await app.pressButton("Try again");
  await capture("paywall-loading");
  await app.waitForText("$39.99 / yr");
  await capture("paywall");
  for (const { name, scenario, text } of PURCHASE_OUTCOMES) {
    await app.runScenario(scenario);
    await app.pressButton("Subscribe");
    await app.waitForText(text);
    await capture(`paywall-${name}`, { maxPageCount: 1 });
  }
  await app.pressButton("Close");
  await app.openTab("Driver");
  await app.pressButton("Subscription, Purchase pending");
  await capture("subscription-pending");
  await app.pressButton("Declined? Start again");
  await app.pressButton("See plans");
  await app.pressButton("Restore purchases");
  await app.waitForText("Nothing to restore");
  await capture("paywall-nothing-to-restore", { maxPageCount: 1 });
});

test("a lapsed entitlement", async ({ app, capture }) => {
  await app.runScenario("Offline for 60 hours");
  await capture("race-offline-warning", { maxPageCount: 1 });
  await app.runScenario("Offline for 73 hours");
  await app.pressButton("Drag");
  await app.waitForText("Go online to record again");
  await capture("paywall-offline-too-long");
  await app.pressButton("Close");

  await app.runScenario("Store is slow");
  await app.setClockSpeed(0);
  await app.pressButton("Drag");
  await app.waitForText("Checking your subscription…");
  await capture("paywall-checking");
  await app.pressButton("Close");
  await app.setClockSpeed(1);
  await app.runScenario("Offline with the clock set back");
  await app.pressButton("Drag");
  await app.waitForText("This phone's clock went back");
  await capture("paywall-clock-set-back");
  await app.runScenario("Store works");
  await app.runScenario("Expire the subscription");
  await app.waitForText("$39.99 / yr");
  await capture("paywall-expired");
});

test("Subscription status", async ({ app, capture }) => {
  await app.openTab("Driver");
  await app.pressButton(/^Subscription/);
  await capture("subscription-none");
  await app.runScenario("Start a subscription");
  await capture("subscription-active");
  await app.runScenario("Expire the subscription");
  await capture("subscription-expired");
  await app.runScenario("Offline past the renewal");
  await capture("subscription-past-renewal");
  await app.runScenario("Offline for 60 hours");
  await capture("subscription-last-day");
  await app.runScenario("Offline for 73 hours");
  await capture("subscription-offline-too-long");
});

test("the recovery screen", async ({ app, capture, page }) => {
  await app.openTab("Driver");
  // React logs the render error that the unknown plan id causes.
  page.removeAllListeners("console");
  await page.evaluate(() =>
    globalThis.slipline.services.store.dispatch({
      type: "entitlement/cacheEntitlement",
      payload: { plan: "unknown" },
    }),
  );
  await app.waitForText("Something went wrong");
  await capture("recovery");
});
