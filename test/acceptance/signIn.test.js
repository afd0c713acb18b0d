import { screen } from "@testing-library/react-native";
import {
  API_URL,
  createFakeAccountsServer,
  INVALID_TOKEN,
  NO_RESPONSE,
} from "../fakes/fakeAccountsServer";
import {
  advanceTime,
  fillField,
  findLabel,
  findText,
  openTab,
  pressButton,
  renderApp,
  renderAppReadyToRace,
  runTask,
} from "./renderApp";

const EMAIL = "alex@example.com";

const renderWithServer = async (render = renderApp) => {
  const server = createFakeAccountsServer();
  const { services } = await render({
    adapters: { fetch: server.fetch, config: { apiUrl: API_URL } },
  });
  const signIn = () =>
    runTask(() => services.accountService.signIn({ email: EMAIL, code: "042917" }));
  return { server, services, signIn };
};

const openSignIn = async () => {
  await openTab("Driver");
  await pressButton("Sign in");
};

const requestCode = async (email) => {
  await openSignIn();
  await fillField("Email", email);
  await pressButton("Email me a code");
};

test("a build without a server address says that sign-in is unavailable", async () => {
  await renderApp();

  await openSignIn();

  expect(screen.getByText("Sign-in is unavailable in this build")).toBeOnTheScreen();
});

test("a pasted code signs in without another tap", async () => {
  const { server } = await renderWithServer();
  await requestCode(" Alex@Example.com ");

  await fillField("6-digit code", "042 917");

  expect(await findText("Signed in")).toBeOnTheScreen();
  expect(server.requests.map(({ body }) => body)).toEqual([
    { email: EMAIL },
    { email: EMAIL, code: "042917" },
  ]);
});

test("a wrong code is explained and cleared for the next try", async () => {
  const { server } = await renderWithServer();
  server.setResponse("POST /auth/verify", { status: 401, json: { error: "invalidCode" } });
  await requestCode(EMAIL);

  await fillField("6-digit code", "042917");

  expect(await findText(/^That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("a new code can be requested after 30 s", async () => {
  const { server } = await renderWithServer();
  await requestCode(EMAIL);
  expect(screen.getByRole("button", { name: "Send a new code in 30 s" })).toBeDisabled();

  await advanceTime(30_000);
  await pressButton("Send a new code");

  expect(server.requests.map(({ body }) => body)).toEqual([{ email: EMAIL }, { email: EMAIL }]);
});

test("returning to the code screen sends no second code", async () => {
  const { server } = await renderWithServer();
  await requestCode(EMAIL);
  await pressButton("Back");

  await pressButton("Enter my code");
  await fillField("6-digit code", "042917");

  expect(await findText("Signed in")).toBeOnTheScreen();
  expect(server.requests.map(({ route }) => route)).toEqual([
    "POST /auth/request-code",
    "POST /auth/verify",
  ]);
});

test("a timeout is explained and keeps the typed email", async () => {
  const { server } = await renderWithServer();
  server.setResponse("POST /auth/request-code", NO_RESPONSE);

  await requestCode(EMAIL);
  await advanceTime(8000);

  expect(screen.getByRole("alert")).toHaveTextContent(/^No answer from Slipline/);
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(EMAIL);
});

test("a wrong password can be reset with a code", async () => {
  const { server } = await renderWithServer();
  server.setResponse("POST /auth/verify", { status: 401, json: { error: "invalidPassword" } });
  await openSignIn();
  await pressButton("Use a password instead");
  await fillField("Email", EMAIL);
  await fillField("Password", "old password");
  await pressButton("Sign in");
  await findText(/don't match/);
  server.setResponse("POST /auth/verify", { status: 200, json: { token: "token-2" } });

  await pressButton("Forgot password?");
  await fillField("6-digit code", "042917");
  await fillField("New password", "new password");
  await pressButton("Save password");

  expect(await findText("Signed in")).toBeOnTheScreen();
  expect(server.requests.map(({ body }) => body)).toEqual([
    { email: EMAIL, password: "old password" },
    { email: EMAIL },
    { email: EMAIL, code: "042917", password: "new password" },
  ]);
});

test("deleting the account asks first and says that billing continues", async () => {
  const { server, signIn } = await renderWithServer();
  await signIn();
  await openTab("Driver");
  await pressButton(`Account, ${EMAIL}`);

  await pressButton("Delete account");
  expect(screen.getByText(/A subscription keeps billing/)).toBeOnTheScreen();
  expect(server.requests).toHaveLength(1);
  await pressButton("Delete account");

  expect(await findText("Account deleted")).toBeOnTheScreen();
  expect(server.requests.at(-1).route).toBe("DELETE /auth/account");
});

test("a 401 asks for sign-in again and blocks no recording", async () => {
  const { server, services, signIn } = await renderWithServer(renderAppReadyToRace);
  await signIn();
  server.setResponse("GET /auth/session", INVALID_TOKEN);

  await runTask(() => services.appLifecycle.setActive(false));
  await runTask(() => services.appLifecycle.setActive(true));

  await openTab("Driver");
  expect(await findLabel("Account, Sign in again")).toBeOnTheScreen();
  await openTab("Race");
  await pressButton("Drag");
  await pressButton("Start");
  expect(await findText("Armed — launch when ready")).toBeOnTheScreen();
});

test("the request to sign in again can be dismissed", async () => {
  const { server, services, signIn } = await renderWithServer();
  await signIn();
  server.setResponse("GET /auth/session", INVALID_TOKEN);
  await runTask(() => services.appLifecycle.setActive(true));
  await openTab("Driver");
  await pressButton("Account, Sign in again");

  await pressButton("Stay signed out");

  expect(await findLabel("Sign in")).toBeOnTheScreen();
  expect(screen.queryByText("Sign in again")).not.toBeOnTheScreen();
});
