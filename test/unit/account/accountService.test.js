import { systemClock } from "../../../src/adapters/systemClock";
import { createAccountService } from "../../../src/services/account/accountService";
import { openStore } from "../../../src/store/openStore";
import {
  API_URL,
  createFakeAccountsServer,
  INVALID_TOKEN,
  NETWORK_FAILURE,
  NO_RESPONSE,
} from "../../fakes/fakeAccountsServer";
import { createFakeAppLifecycle } from "../../fakes/fakeAppLifecycle";
import { createFakeCrashReporter } from "../../fakes/fakeCrashReporter";
import { createFakeSecureStorage, createMemoryStorage } from "../../fakes/memoryStorage";

const EMAIL = "alex@example.com";
const CREDENTIALS = { email: EMAIL, code: "042917" };
const WIFI_LOGIN_PAGE = { status: 200 };

const flushTasks = () => jest.advanceTimersByTimeAsync(100);

const createPhone = () => ({
  server: createFakeAccountsServer(),
  keyValueStorage: createMemoryStorage(),
  secureStorage: createFakeSecureStorage(),
  config: { apiUrl: API_URL },
});

/** Passing a launched app again relaunches it on the same storage. */
const launchApp = async (phone = createPhone()) => {
  const store = await openStore(phone.keyValueStorage);
  const appLifecycle = createFakeAppLifecycle();
  const { fetch } = phone.server;
  const service = createAccountService({
    crashReporter: createFakeCrashReporter(),
    ...phone,
    fetch,
    store,
    appLifecycle,
    clock: systemClock,
  });
  await flushTasks();
  return {
    ...phone,
    service,
    getAccount: () => store.getState().account,
    readToken: () => phone.secureStorage.getItemAsync("slipline.sessionToken"),
    enterForeground: () => {
      appLifecycle.setActive(false);
      appLifecycle.setActive(true);
      return flushTasks();
    },
  };
};

const launchSignedInApp = async () => {
  const app = await launchApp();
  await app.service.signIn(CREDENTIALS);
  await flushTasks();
  return app;
};

beforeEach(() => jest.useFakeTimers());

test("signing in keeps the token in secure storage only", async () => {
  const app = await launchSignedInApp();

  const persistedState = await app.keyValueStorage.getItem("persist:slipline");

  expect(await app.readToken()).toBe("token-1");
  expect(persistedState).toContain(EMAIL);
  expect(persistedState).not.toContain("token-1");
});

test("a relaunch checks the session with the bearer token", async () => {
  const app = await launchApp(await launchSignedInApp());

  expect(app.server.requests.at(-1)).toEqual({
    route: "GET /auth/session",
    authorization: "Bearer token-1",
  });
  expect(app.getAccount()).toEqual({ status: "signedIn", email: EMAIL });
});

test("nothing is sent while signed out", async () => {
  const app = await launchApp();

  await app.enterForeground();

  expect(app.server.requests).toEqual([]);
});

test("a reinstall deletes the token that the keychain kept", async () => {
  const previousInstall = await launchSignedInApp();

  const app = await launchApp({ ...previousInstall, keyValueStorage: createMemoryStorage() });

  expect(await app.readToken()).toBeNull();
});

test.each([
  ["no network", NETWORK_FAILURE],
  ["a timeout", NO_RESPONSE],
  ["a 503", { status: 503, json: { error: "databaseUnavailable" } }],
  ["a Wi-Fi login page", WIFI_LOGIN_PAGE],
])("the racer stays signed in after %s", async (_, response) => {
  const app = await launchSignedInApp();
  app.server.setResponse("GET /auth/session", response);

  await app.enterForeground();
  await jest.advanceTimersByTimeAsync(8000);

  expect(app.server.requests.at(-1).route).toBe("GET /auth/session");
  expect(app.getAccount().status).toBe("signedIn");
});

test("the racer stays signed in while the keychain is locked", async () => {
  const app = await launchSignedInApp();
  app.server.setResponse("GET /auth/session", INVALID_TOKEN);
  app.secureStorage.getItemAsync = () => Promise.reject(new Error("Interaction is not allowed"));

  await app.enterForeground();

  expect(app.getAccount().status).toBe("signedIn");
});

test("a 401 expires the session and keeps the email", async () => {
  const app = await launchSignedInApp();
  app.server.setResponse("GET /auth/session", INVALID_TOKEN);

  await app.enterForeground();

  expect(app.getAccount()).toEqual({ status: "expired", email: EMAIL });
});

test("a late 401 for the previous token keeps the new session", async () => {
  const app = await launchSignedInApp();
  const lateResponse = new Promise((resolve) => setTimeout(resolve, 5000, INVALID_TOKEN));
  app.server.setResponse("GET /auth/session", lateResponse);
  await app.enterForeground();

  await app.service.signIn({ ...CREDENTIALS, password: "a new password" });
  await jest.advanceTimersByTimeAsync(5000);

  expect(app.getAccount().status).toBe("signedIn");
});

test("a wrong code while setting a password keeps the session", async () => {
  const app = await launchSignedInApp();
  app.server.setResponse("POST /auth/verify", { status: 401, json: { error: "invalidCode" } });

  const result = app.service.signIn({ ...CREDENTIALS, password: "a new password" });

  await expect(result).rejects.toMatchObject({ code: "invalidCode" });
  expect(app.getAccount().status).toBe("signedIn");
});

test("a request times out after 8 s", async () => {
  const app = await launchApp();
  app.server.setResponse("POST /auth/request-code", NO_RESPONSE);
  const errorCodes = [];

  app.service.requestCode(EMAIL).catch(({ code }) => errorCodes.push(code));

  await jest.advanceTimersByTimeAsync(7999);
  expect(errorCodes).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(errorCodes).toEqual(["requestTimeout"]);
});

test("a trailing slash in apiUrl is ignored", async () => {
  const app = await launchApp({ ...createPhone(), config: { apiUrl: `${API_URL}/` } });

  await app.service.requestCode(EMAIL);

  expect(app.server.requests).toEqual([
    { route: "POST /auth/request-code", body: { email: EMAIL } },
  ]);
});

test("signing out revokes the token", async () => {
  const app = await launchSignedInApp();

  await app.service.signOut();

  expect(app.server.requests.at(-1)).toEqual({
    route: "POST /auth/signout",
    authorization: "Bearer token-1",
  });
});

test("signing out does not wait for the server", async () => {
  const app = await launchSignedInApp();
  app.server.setResponse("POST /auth/signout", NO_RESPONSE);

  await app.service.signOut();

  expect(app.getAccount()).toEqual({ status: "signedOut", email: null });
  expect(await app.readToken()).toBeNull();
});

test("deleting the account signs out", async () => {
  const app = await launchSignedInApp();

  await app.service.deleteAccount();

  expect(app.getAccount()).toEqual({ status: "signedOut", email: null });
  expect(await app.readToken()).toBeNull();
});

test.each([
  ["serverUnreachable", "signedIn", NETWORK_FAILURE],
  ["unexpectedResponse", "signedIn", WIFI_LOGIN_PAGE],
  ["invalidToken", "expired", INVALID_TOKEN],
])("a deletion that fails with %s leaves the status %s", async (code, status, response) => {
  const app = await launchSignedInApp();
  app.server.setResponse("DELETE /auth/account", response);

  await expect(app.service.deleteAccount()).rejects.toMatchObject({ code });

  expect(app.getAccount().status).toBe(status);
});

test("an account that was deleted elsewhere is signed out", async () => {
  const app = await launchSignedInApp();
  app.server.setResponse("GET /auth/session", { status: 401, json: { error: "accountDeleted" } });

  await app.enterForeground();

  expect(app.getAccount()).toEqual({ status: "signedOut", email: null });
  expect(await app.readToken()).toBeNull();
});

describe("ensureCode", () => {
  const countCodeRequests = ({ server }) =>
    server.requests.filter(({ route }) => route === "POST /auth/request-code").length;

  const launchAppWithCode = async () => {
    const app = await launchApp();
    await app.service.ensureCode(EMAIL);
    await flushTasks();
    return app;
  };

  test.each([
    [9, 1],
    [10, 2],
  ])(
    "after %d minutes and a relaunch, makes a total of %d requests",
    async (ageMinutes, expectedCount) => {
      const app = await launchApp(await launchAppWithCode());
      await jest.advanceTimersByTimeAsync(ageMinutes * 60_000);

      await app.service.ensureCode(EMAIL);

      expect(countCodeRequests(app)).toBe(expectedCount);
    },
  );

  test("sends a code to another email", async () => {
    const app = await launchAppWithCode();

    await app.service.ensureCode("sam@example.com");

    expect(countCodeRequests(app)).toBe(2);
  });

  test("replaces a code that was used", async () => {
    const app = await launchAppWithCode();
    await app.service.signIn(CREDENTIALS);

    await app.service.ensureCode(EMAIL);

    expect(countCodeRequests(app)).toBe(2);
  });
});
