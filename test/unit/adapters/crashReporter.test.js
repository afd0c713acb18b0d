import { CodedError } from "../../../src/utils/CodedError";

// Precedes the SDK's import, which starts an interval that would delay Jest's exit.
jest.useFakeTimers();
const Sentry = require("@sentry/react-native");
const { startCrashReporter } = require("../../../src/adapters/crashReporter");

const CONFIG = {
  sentryDsn: "https://key@sentry.example/1",
  applicationId: "app.slipline.timer",
  appVersion: "1.0.0",
};
const PRIVATE_DATA = {
  name: "Maximiliana",
  vehicleName: "Widowmaker",
  email: "featherstone@racers.example",
  serialNumber: "3242701234",
  samples: [{ lat: 41.8781136, lon: -87.6297982, speedMs: 31.4159 }],
};
const PRIVATE_TEXT = JSON.stringify(PRIVATE_DATA);
const PRIVATE_PATTERN =
  /Maximiliana|Widowmaker|featherstone|racers\.example|3242701234|41\.8781136|87\.6297982|speedMs/;

// The SDK and its transport are real; only the network is replaced.
const fetchMock = jest.fn();
globalThis.fetch = fetchMock;
globalThis.ErrorUtils.setGlobalHandler(() => {});
// Without Hermes's rejection tracker, the SDK would replace the global Promise.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

/** Gives the error a stack in the format of a Hermes release build. */
const addReleaseStack = (error) =>
  Object.assign(error, {
    stack: [
      `${error.name}: ${error.message}`,
      "    at saveRun (address at /var/containers/Application/1F2E/Slipline.app/main.jsbundle:1:500)",
      "    at downloadRun (address at index.android.bundle:1:900)",
    ].join("\n"),
  });

const readSentPayload = async () => {
  const flushed = Sentry.flush();
  await jest.advanceTimersByTimeAsync(100);
  await flushed;
  return fetchMock.mock.calls.map(([, request]) => request.body).join("\n");
};

/** The third line of an envelope is its event. */
const readSentEvent = async () => JSON.parse((await readSentPayload()).split("\n")[2]);

let crashReporter;

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
  Sentry.getIsolationScope().clear();
  crashReporter = startCrashReporter(CONFIG);
});

test("reports an error's type, code and stack", async () => {
  crashReporter.captureError(addReleaseStack(new CodedError("saveFailed", "Could not commit")));

  const event = await readSentEvent();

  expect(event.release).toBe("app.slipline.timer@1.0.0");
  expect(event.exception.values).toMatchObject([
    {
      type: "CodedError",
      value: "saveFailed",
      stacktrace: { frames: [{ function: "downloadRun" }, { function: "saveRun" }] },
    },
  ]);
});

test("reports an unhandled error as fatal", async () => {
  await globalThis.ErrorUtils.getGlobalHandler()(
    new TypeError("undefined is not a function"),
    true,
  );

  expect(await readSentEvent()).toMatchObject({
    level: "fatal",
    exception: { values: [{ type: "TypeError", mechanism: { handled: false } }] },
  });
});

test("reports an unhandled promise rejection", async () => {
  const [tracker] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  tracker.onUnhandled(1, new RangeError("Invalid time value"));

  expect((await readSentEvent()).exception.values).toMatchObject([
    { type: "RangeError", mechanism: { type: "onunhandledrejection" } },
  ]);
});

test.each(["connection", "download", "save"])(
  "attaches a %s failure as a breadcrumb",
  async (category) => {
    crashReporter.recordFailure(category, new CodedError("loggerDisconnected", "No logger"));
    crashReporter.captureError(new Error("Render failed"));

    expect((await readSentEvent()).breadcrumbs).toMatchObject([
      { category, data: { type: "CodedError", code: "loggerDisconnected" } },
    ]);
  },
);

test.each([
  ["a message", addReleaseStack(new Error(PRIVATE_TEXT))],
  [
    "message lines that resemble stack frames",
    addReleaseStack(
      new Error("Invalid row\nfeatherstone@racers.example\n at Maximiliana (logger:3242701234:5)"),
    ),
  ],
  ["an error's details", new CodedError("saveFailed", "Could not commit", PRIVATE_DATA)],
  ["an error's name and code", Object.assign(new Error(), PRIVATE_DATA, { code: "Widowmaker" })],
  ["an error's cause", new Error("Could not commit", { cause: new Error(PRIVATE_TEXT) })],
  ["a thrown object", { ...PRIVATE_DATA }],
  ["a thrown string", PRIVATE_TEXT],
])("sends no private data from %s", async (_, error) => {
  crashReporter.recordFailure("save", error);
  crashReporter.captureError(error);

  const payload = await readSentPayload();

  expect(payload).toContain('"exception"');
  expect(payload).not.toMatch(PRIVATE_PATTERN);
});

test("sends no private data from Sentry's scope or breadcrumbs", async () => {
  Sentry.setUser({ email: PRIVATE_DATA.email });
  Sentry.setTag("driver", PRIVATE_DATA.name);
  Sentry.setExtra("run", PRIVATE_TEXT);
  Sentry.setContext("run", PRIVATE_DATA);
  Sentry.addBreadcrumb({ category: "console", message: PRIVATE_TEXT });
  Sentry.addBreadcrumb({ category: "save", message: PRIVATE_TEXT, data: PRIVATE_DATA });
  crashReporter.captureError(new Error("Render failed"));

  const payload = await readSentPayload();

  expect(payload).toContain('"category":"save"');
  expect(payload).not.toMatch(PRIVATE_PATTERN);
});

test("tells Sentry not to infer the IP address", async () => {
  crashReporter.captureError(new Error("Render failed"));

  expect((await readSentEvent()).sdk.settings).toEqual({ infer_ip: "never" });
});

test("sends nothing without a DSN", async () => {
  startCrashReporter({ ...CONFIG, sentryDsn: undefined }).captureError(new Error("Render failed"));

  expect(await readSentPayload()).toBe("");
});

test("drops an event that fails to send, without a retry", async () => {
  fetchMock.mockRejectedValueOnce(new TypeError("Network request failed"));

  crashReporter.captureError(new Error("Render failed"));
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(fetchMock).toHaveBeenCalledTimes(1);
});
