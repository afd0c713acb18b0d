import { createSubscriptionService } from "../../../src/services/subscription/subscriptionService";
import { createEmitter } from "../../../src/utils/emitter";
import { createVirtualClock } from "../../fakes/virtualClock";

const NOW_MS = 1000;
const ANNUAL_ENTITLEMENT = { active: true, plan: "annual", expiresAt: null };

const buildPurchase = (overrides) => ({
  id: "purchase-1",
  productId: "slipline.annual",
  state: "purchased",
  isVerified: true,
  isFinished: false,
  ...overrides,
});

const createNativeError = (code) => Object.assign(new Error("Native call failed"), { code });

const createHarness = ({
  platform = "android",
  purchases = [],
  isInternetReachable = true,
} = {}) => {
  const purchaseEvents = createEmitter();
  const networkEvents = createEmitter();
  const billing = {
    getProducts: jest.fn().mockResolvedValue([]),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    purchaseProduct: jest.fn(async (productId) => [buildPurchase({ productId })]),
    finishPurchase: jest.fn().mockResolvedValue(),
    addListener: (_, listener) => purchaseEvents.subscribe(listener),
    ...(platform === "ios" ? { syncPurchases: jest.fn() } : { setLicenseKey: jest.fn() }),
  };
  const service = createSubscriptionService({
    billing,
    network: {
      getNetworkStateAsync: async () => ({ isInternetReachable }),
      addNetworkStateListener: networkEvents.subscribe,
    },
    platform,
    config: { applicationId: "app.slipline.timer", playLicenseKey: "MIIBIjAN" },
    clock: createVirtualClock(NOW_MS),
  });
  return { service, billing, purchaseEvents, networkEvents };
};

describe("getPlans", () => {
  test("returns the store's localized prices, annual first", async () => {
    const { service, billing } = createHarness();
    billing.getProducts.mockResolvedValue([
      { productId: "slipline.monthly", localizedPrice: "5,99 €", price: 5.99, currencyCode: "EUR" },
      { productId: "slipline.annual", localizedPrice: "45 €", price: 45, currencyCode: "EUR" },
    ]);

    expect(await service.getPlans()).toEqual([
      { id: "annual", localizedPrice: "45 €", price: 45, currencyCode: "EUR" },
      { id: "monthly", localizedPrice: "5,99 €", price: 5.99, currencyCode: "EUR" },
    ]);
  });

  test("rejects when the store lists no product", async () => {
    await expect(createHarness().service.getPlans()).rejects.toHaveProperty(
      "code",
      "storeUnreachable",
    );
  });
});

describe("getEntitlement", () => {
  test.each([
    ["no expiry", {}, null],
    ["a future expiry", { expiresAt: 5000 }, 5000],
    ["a grace period", { expiresAt: 500, gracePeriodExpiresAt: 9000 }, 9000],
    ["a grace period of unknown length", { expiresAt: 500 }, null],
  ])("is active for a purchase with %s", async (_, overrides, expiresAt) => {
    const { service } = createHarness({ purchases: [buildPurchase(overrides)] });

    expect(await service.getEntitlement()).toEqual({ active: true, plan: "annual", expiresAt });
  });

  test.each([
    [{ state: "pending" }, true],
    [{ state: "inactive" }, false],
    [{ productId: "other" }, false],
  ])("is inactive for a purchase with %j", async (overrides, isPending) => {
    const { service } = createHarness({ purchases: [buildPurchase(overrides)] });

    expect(await service.getEntitlement()).toEqual({
      active: false,
      plan: null,
      expiresAt: null,
      isPending,
    });
  });

  test("on iOS, an empty list is inactive once the store has responded", async () => {
    const { service, billing } = createHarness({ platform: "ios" });
    billing.getProducts.mockResolvedValue([{ productId: "slipline.annual" }]);

    expect(await service.getEntitlement()).toEqual({ active: false, plan: null, expiresAt: null });
  });

  test("on iOS, an empty list is rejected on a network without internet access", async () => {
    const { service, billing } = createHarness({ platform: "ios" });
    billing.getProducts.mockRejectedValue(createNativeError("ERR_UNREACHABLE"));

    await expect(service.getEntitlement()).rejects.toHaveProperty("code", "storeUnreachable");
  });

  test("uses the purchase that expires last", async () => {
    const { service } = createHarness({
      purchases: [
        buildPurchase({ expiresAt: 2000 }),
        buildPurchase({ productId: "slipline.monthly", expiresAt: 3000 }),
      ],
    });

    expect(await service.getEntitlement()).toMatchObject({ plan: "monthly", expiresAt: 3000 });
  });

  test("rejects when the query fails", async () => {
    const { service, billing } = createHarness();
    billing.getPurchases.mockRejectedValue(createNativeError("ERR_STORE"));

    await expect(service.getEntitlement()).rejects.toHaveProperty("code", "storeUnreachable");
  });

  test("finishes only verified, unfinished purchases that are not pending", async () => {
    const { service, billing } = createHarness({
      purchases: [
        buildPurchase({ id: "new" }),
        buildPurchase({ id: "past-renewal", state: "inactive" }),
        buildPurchase({ id: "finished", isFinished: true }),
        buildPurchase({ id: "pending", state: "pending" }),
        buildPurchase({ id: "unverified", isVerified: false }),
      ],
    });

    await service.getEntitlement();

    expect(billing.finishPurchase.mock.calls).toEqual([["new"], ["past-renewal"]]);
  });
});

describe("purchase", () => {
  test("returns the entitlement of the purchased plan", async () => {
    expect(await createHarness().service.purchase("monthly")).toMatchObject({
      active: true,
      plan: "monthly",
    });
  });

  test("finishes the purchase", async () => {
    const { service, billing } = createHarness();

    await service.purchase("annual");

    expect(billing.finishPurchase.mock.calls).toEqual([["purchase-1"]]);
  });

  test("grants access when finishing fails", async () => {
    const { service, billing } = createHarness();
    billing.finishPurchase.mockRejectedValue(createNativeError("ERR_UNREACHABLE"));

    expect(await service.purchase("annual")).toEqual(ANNUAL_ENTITLEMENT);
  });

  test.each([
    ["ERR_CANCELLED", "purchaseCancelled"],
    ["ERR_PENDING", "purchasePending"],
    ["ERR_UNREACHABLE", "storeUnreachable"],
    ["ERR_STORE", "purchaseRefused"],
  ])("translates %s to %s", async (nativeCode, expectedCode) => {
    const { service, billing } = createHarness();
    billing.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(service.purchase("annual")).rejects.toHaveProperty("code", expectedCode);
  });

  test.each([
    [{ state: "pending" }, "purchasePending"],
    [{ isVerified: false }, "purchaseUnverified"],
    [{ state: "inactive" }, "purchaseRefused"],
  ])("rejects a result with %j as %s", async (overrides, expectedCode) => {
    const { service, billing } = createHarness();
    billing.purchaseProduct.mockResolvedValue([buildPurchase(overrides)]);

    await expect(service.purchase("annual")).rejects.toHaveProperty("code", expectedCode);
  });

  test.each(["purchased", "pending"])(
    "starts no second purchase while one is %s",
    async (state) => {
      const { service, billing } = createHarness({ purchases: [buildPurchase({ state })] });

      await Promise.allSettled([service.purchase("monthly")]);

      expect(billing.purchaseProduct).not.toHaveBeenCalled();
    },
  );

  test("queries again when the product is already owned", async () => {
    const { service, billing } = createHarness({ purchases: [buildPurchase()] });
    billing.getPurchases.mockResolvedValueOnce([]);
    billing.purchaseProduct.mockRejectedValue(createNativeError("ERR_ALREADY_OWNED"));

    expect(await service.purchase("annual")).toEqual(ANNUAL_ENTITLEMENT);
  });
});

describe("restore", () => {
  test("on iOS, returns the purchase that the sync downloads", async () => {
    const { service, billing } = createHarness({ platform: "ios" });
    billing.syncPurchases.mockImplementation(async () => {
      billing.getPurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await service.restore()).toEqual(ANNUAL_ENTITLEMENT);
  });

  test("on Android, returns the account's purchase", async () => {
    const { service } = createHarness({ purchases: [buildPurchase()] });

    expect(await service.restore()).toEqual(ANNUAL_ENTITLEMENT);
  });
});

describe("onEntitlementChange", () => {
  test("reports a store update", () => {
    const { service, purchaseEvents } = createHarness();
    const listener = jest.fn();
    service.onEntitlementChange(listener);

    purchaseEvents.emit();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("reports a change of reachability once", () => {
    const { service, networkEvents } = createHarness();
    const listener = jest.fn();
    service.onEntitlementChange(listener);

    networkEvents.emit({ isInternetReachable: true });
    networkEvents.emit({ isInternetReachable: true });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

test.each(["getEntitlement", "restore", "purchase"])(
  "offline, %s ignores the store's own cache",
  async (methodName) => {
    const { service } = createHarness({ purchases: [buildPurchase()], isInternetReachable: false });

    await expect(service[methodName]("annual")).rejects.toHaveProperty("code", "storeUnreachable");
  },
);

test("passes the Play license key to the Android module", () => {
  expect(createHarness().billing.setLicenseKey).toHaveBeenCalledWith("MIIBIjAN");
});

test.each([
  ["ios", "https://apps.apple.com/account/subscriptions"],
  [
    "android",
    "https://play.google.com/store/account/subscriptions?sku=slipline.annual&package=app.slipline.timer",
  ],
])("returns the management URL for %s", (platform, expectedUrl) => {
  expect(createHarness({ platform }).service.getManagementUrl("annual")).toBe(expectedUrl);
});
