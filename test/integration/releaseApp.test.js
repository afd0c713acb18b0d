import { File, Paths } from "expo-file-system";
import { systemClock } from "../../src/adapters/systemClock";
import { createPeerLink } from "../../src/services/headToHead/peerLink";
import {
  advanceTime,
  findText,
  openTab,
  pressButton,
  runTask,
  waitUntil,
} from "../acceptance/renderApp";
import { createRacer } from "../fixtures/raceHarness";
import { connectAndConfigureLogger } from "../fixtures/recordingHarness";
import { insertGarage, insertRun, listAllRuns } from "../fixtures/records";
import { buildPassSamples } from "../fixtures/samples";
import { killReleaseApp, launchReleaseApp } from "./launchReleaseApp";
import { installNativePhone } from "./nativePhone";

const CREDENTIALS = { email: "alex@example.com", code: "042917" };
/** The simulated pass reaches 132 ft in 2.153 s. */
const EXPECTED_ET = expect.closeTo(2153, -2);

let phone;

const launchOnNewPhone = async (options) => {
  phone = await installNativePhone(options);
  const app = await launchReleaseApp();
  await pressButton("Finish later");
  return app;
};

const subscribe = async () => {
  await phone.modules.storeBilling.purchaseProduct("slipline.annual").catch(() => {});
  await runTask(async () => phone.store.approvePurchase());
};

const launchReadyToRace = async () => {
  const app = await launchOnNewPhone();
  await subscribe();
  await runTask(() => insertGarage(app.services.database));
  await runTask(() => connectAndConfigureLogger(app.services, phone.raceBox));
  return app;
};

const waitForRecordingState = ({ recordingService }, stateName) =>
  waitUntil(() => recordingService.getState().stateName === stateName);

const openBackupScreen = async () => {
  await openTab("Driver");
  await pressButton(/^Backup & Restore/);
};

afterEach(() => expect(phone.modules.sentry.captureException).not.toHaveBeenCalled());

test("a pending purchase gives access, and is finished, only once it is approved", async () => {
  const { entitlementService } = (await launchOnNewPhone()).services;
  await pressButton("Drag");
  await pressButton("Subscribe");
  await findText("Waiting for approval");
  expect(entitlementService.isEntitled()).toBe(false);
  expect(phone.store.getPurchase().isFinished).toBe(false);

  await runTask(async () => phone.store.approvePurchase());

  expect(entitlementService.isEntitled()).toBe(true);
  expect(phone.store.getPurchase().isFinished).toBe(true);
});

test("a refund ends access by the next return to the foreground", async () => {
  const { entitlementService } = (await launchOnNewPhone()).services;
  await subscribe();
  expect(entitlementService.isEntitled()).toBe(true);

  await runTask(async () => {
    phone.store.refundPurchase();
    phone.returnToForeground();
  });

  expect(entitlementService.isEntitled()).toBe(false);
});

test("a pass over Bluetooth is saved once, with no disconnection, after a remount while armed", async () => {
  const { services, remountApp } = await launchReadyToRace();
  await pressButton("Drag");
  await pressButton("Start");
  await waitForRecordingState(services, "armed");
  const handleDisconnect = jest.fn();
  services.loggerLink.onDisconnect(handleDisconnect);

  await remountApp();
  await findText(/^Armed/);
  phone.raceBox.car.driveSamples(buildPassSamples());
  await waitForRecordingState(services, "idle");

  expect(await listAllRuns(services.database)).toMatchObject([{ finishElapsedMs: EXPECTED_ET }]);
  expect(handleDisconnect).not.toHaveBeenCalled();
});

test("a race over the nearby module completes on both phones, after a remount while armed", async () => {
  const { services, remountApp } = await launchReadyToRace();
  const opponent = await createRacer({
    name: "Sam",
    reactionMs: 600,
    peerLink: createPeerLink({ transport: phone.network.transports[1], clock: systemClock }),
    clock: { ...systemClock, waitUntil, waitForResult: (promise) => runTask(() => promise) },
  });
  await pressButton("Head-to-Head");
  await pressButton("Host");
  opponent.findOpponent({ isHost: false });
  opponent.lobby.inviteHost(await waitUntil(() => opponent.lobby.getState().hosts[0]));
  await pressButton("Accept");
  await pressButton("Start");
  await waitForRecordingState(services, "staged");

  await remountApp();
  await opponent.armCar();
  await waitUntil(() => services.recordingService.getState().lamps.green);
  phone.raceBox.car.planSamples(buildPassSamples({ launchAt: Date.now() + 160 }));

  expect(await findText("Alex wins")).toBeOnTheScreen();
  await waitUntil(() => opponent.getSession().isClosed);
  expect(opponent.getSession().stateName).toBe("complete");
});

test("a backup from the share sheet restores through the document picker", async () => {
  const { database } = (await launchOnNewPhone()).services;
  const runId = await runTask(async () =>
    insertRun(database, { ...(await insertGarage(database)), samples: buildPassSamples() }),
  );
  await openBackupScreen();
  await pressButton("Create backup");
  const [sharedUri] = await waitUntil(() => phone.modules.sharing.shareAsync.mock.lastCall);
  const pickerCopy = new File(Paths.cache, "picker-copy");
  pickerCopy.write(await new File(sharedUri).bytes());
  killReleaseApp();

  const { services } = await launchOnNewPhone();
  phone.modules.documentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "backup.json", uri: pickerCopy.uri }],
  });
  await openBackupScreen();
  await pressButton("Choose backup file");
  await pressButton("Restore backup");
  await findText("Open History");

  expect(await listAllRuns(services.database)).toMatchObject([
    { id: runId, finishElapsedMs: EXPECTED_ET },
  ]);
});

test("the session token is kept across a restart", async () => {
  const { accountService } = (await launchOnNewPhone()).services;
  await runTask(() => accountService.signIn(CREDENTIALS));
  killReleaseApp();

  const { services } = await launchReleaseApp();
  await advanceTime(100);

  expect(services.store.getState().account.status).toBe("signedIn");
  expect(phone.server.requests.at(-1)).toMatchObject({
    route: "GET /auth/session",
    authorization: "Bearer token-1",
  });
});

test("a phone that received only the database has the runs, no session and no cached access", async () => {
  const { database, accountService } = (await launchOnNewPhone()).services;
  await subscribe();
  await runTask(() => accountService.signIn(CREDENTIALS));
  await runTask(async () => insertRun(database, await insertGarage(database)));
  killReleaseApp();

  const { services } = await launchOnNewPhone({ databaseBytes: phone.connection.exportFile() });

  expect(await listAllRuns(services.database)).toHaveLength(1);
  expect(services.store.getState()).toMatchObject({
    account: { status: "signedOut" },
    entitlement: { active: false, checkedAt: expect.any(Number) },
  });
});
