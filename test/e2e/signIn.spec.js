import { expect } from "@playwright/test";
import { provideAccountsServer } from "./accountsServer";
import { test as appTest } from "./appPage";

// `auto` starts the server before the `app` fixture loads the page.
const test = appTest.extend({ server: [provideAccountsServer, { auto: true }] });

test("a racer signs in with the emailed code and stays signed in", async ({
  app,
  page,
  server,
}) => {
  await app.openTab("Driver");
  await app.pressButton("Sign in");
  await app.fillField("Email", "Alex@Example.com");
  await app.pressButton("Email me a code");
  await app.waitForText("Check your email");
  await app.fillField("6-digit code", server.mailbox.getLatestCode("alex@example.com"));
  await app.waitForText("Signed in");

  const sessionCheck = page.waitForResponse(`${server.url}/auth/session`);
  await app.openApp();
  await app.openTab("Driver");

  expect((await sessionCheck).status()).toBe(200);
  await expect(app.findButton("Account, alex@example.com")).toBeVisible();
});
