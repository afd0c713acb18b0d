import { createFakeSubscriptionService } from "../../../dev/fakeSubscriptionService";
import { getEntitlementStatus } from "../../../src/services/subscription/entitlementCache";
import { createEntitlementService } from "../../../src/services/subscription/entitlementService";
import { selectEntitlement } from "../../../src/store/entitlementSlice";
import { openStore } from "../../../src/store/openStore";
import { waitForDelay } from "../../../src/utils/async";
import { createFakeAppLifecycle } from "../../fakes/fakeAppLifecycle";
import { createMemoryStorage } from "../../fakes/memoryStorage";
import { createVirtualClock } from "../../fakes/virtualClock";

const HOUR_MS = 3_600_000;

let clock;
let store;
let appLifecycle;
let subscriptionService;

beforeEach(async () => {
  clock = createVirtualClock();
  store = await openStore(createMemoryStorage());
  appLifecycle = createFakeAppLifecycle();
  subscriptionService = createFakeSubscriptionService({ storage: createMemoryStorage(), clock });
});

const startService = async () => {
  const service = createEntitlementService({ subscriptionService, store, clock, appLifecycle });
  await clock.advanceTime(0);
  return service;
};

const startSubscribedService = async () => {
  await subscriptionService.saveSubscription("annual");
  return startService();
};

const enterForeground = async () => {
  appLifecycle.setActive(true);
  await clock.advanceTime(0);
};

test("a fresh install is not entitled", async () => {
  expect((await startService()).isEntitled()).toBe(false);
});

test("the launch check finds an existing subscription", async () => {
  expect((await startSubscribedService()).isEntitled()).toBe(true);
});

test.each([
  ["valid 1 ms before", 72 * HOUR_MS - 1, true],
  ["lapsed 1 ms after", 72 * HOUR_MS + 1, false],
])("with the store unreachable, the cache is %s 72 h", async (_, offlineMs, expected) => {
  const service = await startSubscribedService();
  subscriptionService.faults.isUnreachable = true;

  await clock.advanceTime(offlineMs);
  await enterForeground();

  expect(service.isEntitled()).toBe(expected);
});

test("a foreground check restarts the 72 h", async () => {
  const service = await startSubscribedService();

  await clock.advanceTime(71 * HOUR_MS);
  await enterForeground();
  await clock.advanceTime(71 * HOUR_MS);

  expect(service.isEntitled()).toBe(true);
});

test("a valid cache entitles while the launch check is still waiting", async () => {
  await startSubscribedService();
  subscriptionService.faults.delayMs = HOUR_MS;

  const relaunchedService = await startService();

  expect(relaunchedService.isEntitled()).toBe(true);
});

test("a check fails after 15 s without a response", async () => {
  subscriptionService.faults.delayMs = 20_000;
  const service = await startService();

  await clock.advanceTime(15_000);

  expect(service.getState()).toEqual({ hasCheckFailed: true });
});

test("a response after the timeout is still cached", async () => {
  subscriptionService.faults.delayMs = 20_000;
  const service = await startSubscribedService();

  await clock.advanceTime(20_000);

  expect(service.isEntitled()).toBe(true);
  expect(service.getState()).toEqual({ hasCheckFailed: false });
});

test("a check that started before a purchase does not revoke it", async () => {
  subscriptionService.getEntitlement = async () => {
    await waitForDelay(clock, 5000);
    return { active: false, plan: null, expiresAt: null };
  };
  const service = await startService();

  await service.purchasePlan("monthly");
  await clock.advanceTime(5000);

  expect(service.isEntitled()).toBe(true);
});

test("an expiry reported by the store revokes the cache and retains the plan", async () => {
  await startSubscribedService();

  await subscriptionService.expireSubscription();
  await clock.advanceTime(0);

  expect(selectEntitlement(store.getState())).toMatchObject({ active: false, plan: "annual" });
});

test("getPlans rejects when the store does not respond", async () => {
  const service = await startService();
  subscriptionService.faults.delayMs = HOUR_MS;

  await expect(clock.waitForResult(service.getPlans())).rejects.toMatchObject({
    code: "storeUnreachable",
  });
});

const getStatus = () =>
  getEntitlementStatus(selectEntitlement(store.getState()), clock.getEpochMs());

describe("an hour before the renewal", () => {
  beforeEach(async () => {
    await startSubscribedService();
    const { expiresAt } = selectEntitlement(store.getState());
    await clock.advanceTime(expiresAt - HOUR_MS - clock.getEpochMs());
    await enterForeground();
  });

  test("going offline keeps access for the 72 h", async () => {
    subscriptionService.faults.isUnreachable = true;

    await clock.advanceTime(72 * HOUR_MS - 1);

    expect(getStatus()).toBe("active");
  });

  test("a subscription that does not renew ends at expiresAt", async () => {
    await clock.advanceTime(HOUR_MS);

    expect(getStatus()).toBe("expired");
  });

  test("a renewal is cached at expiresAt", async () => {
    await subscriptionService.saveSubscription("monthly");

    await clock.advanceTime(HOUR_MS);

    expect(selectEntitlement(store.getState())).toMatchObject({ active: true, plan: "monthly" });
  });
});

describe("a pending purchase", () => {
  const INACTIVE_ENTITLEMENT = { active: false, plan: null, expiresAt: null };
  let service;

  beforeEach(async () => {
    service = await startService();
    subscriptionService.faults.purchaseErrorCode = "purchasePending";
    await service.purchasePlan("annual");
  });

  test("outlasts a relaunch when the store cannot list it", async () => {
    await startService();

    expect(getStatus()).toBe("pending");
  });

  test("lasts beyond 24 h while the store lists it", async () => {
    subscriptionService.getEntitlement = async () => ({ ...INACTIVE_ENTITLEMENT, isPending: true });

    await clock.advanceTime(48 * HOUR_MS);
    await enterForeground();

    expect(getStatus()).toBe("pending");
  });

  test("ends when the store stops listing it", async () => {
    subscriptionService.getEntitlement = async () => ({
      ...INACTIVE_ENTITLEMENT,
      isPending: false,
    });

    await enterForeground();

    expect(getStatus()).toBe("none");
  });

  test("ends when it is approved", async () => {
    await subscriptionService.activateSubscription("annual");
    await clock.advanceTime(0);

    expect(getStatus()).toBe("active");
  });

  test("ends when the racer dismisses it", () => {
    service.dismissPendingPurchase();

    expect(getStatus()).toBe("none");
  });
});
