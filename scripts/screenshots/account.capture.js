import { provideAccountsServer } from "../../test/e2e/accountsServer";
import { createAppPage } from "../../test/e2e/appPage";
import { test as captureTest } from "./captureTest";

const test = captureTest.extend({
  server: provideAccountsServer,
  // Without the console check: the browser logs every refused request as an error.
  app: async ({ page, server: _ }, provideFixture) => {
    const app = createAppPage(page);
    await app.openApp();
    await provideFixture(app);
  },
  email: ({ names }, provideFixture) =>
    provideFixture(`${names.driverName.toLowerCase().replace(" ", ".")}@example.com`),
});

const openSignIn = async (app) => {
  await app.openTab("Driver");
  await app.pressButton("Sign in");
};

captureTest("sign-in without a server address", async ({ app, capture, page }) => {
  await page.addInitScript(() => {
    globalThis.sliplineApiUrl = "";
  });
  await app.openApp();
  await openSignIn(app);
  await capture("account-unavailable");
});

test("sign-in with a code", async ({ app, capture, server, email }) => {
  await openSignIn(app);
  await capture("account-email");
  await app.fillField("Email", "alex@example");
  await app.pressButton("Email me a code");
  await capture("account-email-invalid");
  await app.fillField("Email", email);
  await server.mailbox.stop();
  await app.pressButton("Email me a code");
  await app.waitForText(/can't send email/);
  await capture("account-email-outage");
  await server.mailbox.start();
  await app.pressButton("Email me a code");
  await app.waitForText("Check your email");
  await capture("account-code");
  await app.pressButton("Back");
  await capture("account-code-sent");
  await app.pressButton("Enter my code");
  await app.fillField("6-digit code", "042917");
  await app.waitForText(/That code is wrong/);
  await capture("account-code-wrong");
  await app.pressButton("Also set a password");
  await app.fillField("6-digit code", server.mailbox.getLatestCode(email));
  await app.fillField("New password", "holeshot 132 ft");
  await capture("account-code-password");
  await app.pressButton("Sign in");
  await app.waitForText("Signed in");
  await capture("account-signed-in");
  await app.pressButton("Sign out");
  await capture("account-sign-out");
  await app.pressButton("Cancel");
  await server.advanceTime("90 days");
  await app.openApp();
  await app.openTab("Driver");
  await app.pressButton("Account, Sign in again");
  await capture("account-expired");
});

test("password reset and deletion", async ({ app, capture, server, email }) => {
  await openSignIn(app);
  await app.pressButton("Use a password instead");
  await app.fillField("Email", email);
  await app.fillField("Password", "not my password");
  await app.pressButton("Sign in");
  await app.waitForText(/don't match/);
  await capture("account-password-wrong");
  await app.pressButton("Forgot password?");
  await app.waitForText("Check your email");
  await capture("account-password-reset");
  await app.fillField("6-digit code", server.mailbox.getLatestCode(email));
  await app.fillField("New password", "holeshot 132 ft");
  await app.pressButton("Save password");
  await app.pressButton("Delete account");
  await capture("account-delete");
  await app.pressButton("Delete account");
  await app.waitForText("Account deleted");
  await capture("account-deleted");
});

test("the deletion web page", async ({ capture, page, server, email }) => {
  const submitField = async (label, text) => {
    await page.getByLabel(label).fill(text);
    await page.getByRole("button").click();
  };

  await page.goto(`${server.url}/delete-account`);
  await capture("account-web-email");
  await submitField("Email", email);
  await capture("account-web-code");
  await submitField("Code", "042917");
  await capture("account-web-code-wrong");
  await submitField("Code", server.mailbox.getLatestCode(email));
  await page.getByRole("heading", { name: "Account deleted" }).waitFor();
  await capture("account-web-deleted");
});
