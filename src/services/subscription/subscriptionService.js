import { greatest, max, sort } from "d3-array";
import { PLANS } from "../../constants/subscription";
import { CodedError } from "../../utils/CodedError";

const PLAN_IDS_BY_PRODUCT_ID = new Map(
  Object.entries(PLANS).map(([planId, { productId }]) => [productId, planId]),
);
const PRODUCT_IDS = [...PLAN_IDS_BY_PRODUCT_ID.keys()];
const ERROR_CODES_BY_NATIVE_CODE = {
  ERR_CANCELLED: "purchaseCancelled",
  ERR_PENDING: "purchasePending",
  ERR_UNREACHABLE: "storeUnreachable",
};

/**
 * @typedef {object} Entitlement
 * @property {boolean} active
 * @property {?string} plan A key of PLANS.
 * @property {?number} expiresAt Epoch ms.
 * @property {boolean} [isPending] Whether a purchase awaits payment. Absent while active, and on
 *   iOS, where StoreKit does not list pending purchases.
 */

/** Wraps `operation` so that it rejects only with a CodedError. */
const translateErrors = (operation, defaultCode) => async (argument) => {
  try {
    return await operation(argument);
  } catch (error) {
    if (error instanceof CodedError) throw error;
    throw new CodedError(
      ERROR_CODES_BY_NATIVE_CODE[error.code] ?? defaultCode,
      `StoreBilling failed with code=${error.code}: ${error.message}`,
    );
  }
};

const filterPlanPurchases = (purchases, state) =>
  purchases.filter(
    (purchase) => purchase.state === state && PLAN_IDS_BY_PRODUCT_ID.has(purchase.productId),
  );

const includesPendingPurchase = (purchases) => filterPlanPurchases(purchases, "pending").length > 0;

const getExpiry = (purchase) => max([purchase.expiresAt, purchase.gracePeriodExpiresAt]) ?? 0;

const deriveEntitlement = (purchases, nowMs) => {
  const paidPurchases = filterPlanPurchases(purchases, "purchased");
  if (paidPurchases.length === 0) return { active: false, plan: null, expiresAt: null };

  const verifiedPurchases = paidPurchases.filter((purchase) => purchase.isVerified);
  if (verifiedPurchases.length === 0) {
    throw new CodedError("purchaseUnverified", "Every paid purchase has isVerified=false");
  }
  const purchase = greatest(verifiedPurchases, getExpiry);
  const expiresAt = getExpiry(purchase);
  return {
    active: true,
    plan: PLAN_IDS_BY_PRODUCT_ID.get(purchase.productId),
    // Play reports no expiry. StoreKit lists a past one during a grace period of unknown length.
    expiresAt: expiresAt > nowMs ? expiresAt : null,
  };
};

/**
 * `billing` is modules/store-billing, `network` is expo-network, and `platform` is "ios" or
 * "android". purchase, restore and getEntitlement resolve to an Entitlement.
 */
export const createSubscriptionService = ({ billing, network, platform, config, clock }) => {
  if (platform === "android") billing.setLicenseKey(config.playLicenseKey ?? "");

  /** Offline, a store responds from its own cache, which must not extend or revoke the app's. */
  const requireNetwork = async () => {
    const { isInternetReachable } = await network.getNetworkStateAsync();
    if (!isInternetReachable) throw new CodedError("storeUnreachable", "isInternetReachable=false");
  };

  const processPurchases = (purchases) => {
    const unfinishedPurchases = purchases.filter(
      ({ isVerified, isFinished, state }) => isVerified && !isFinished && state !== "pending",
    );
    // Not awaited: access does not depend on it, and the next query retries a failure.
    Promise.allSettled(unfinishedPurchases.map(({ id }) => billing.finishPurchase(id)));
    return deriveEntitlement(purchases, clock.getEpochMs());
  };

  /** Returns the active entitlement or null, and throws if a payment is pending instead. */
  const findPurchasedEntitlement = (purchases) => {
    const entitlement = processPurchases(purchases);
    if (entitlement.active) return entitlement;
    if (includesPendingPurchase(purchases)) {
      throw new CodedError("purchasePending", 'A purchase has state="pending"');
    }
    return null;
  };

  const requestPurchase = async (productId) => {
    try {
      return await billing.purchaseProduct(productId);
    } catch (error) {
      if (error.code === "ERR_ALREADY_OWNED") return billing.getPurchases();
      throw error;
    }
  };

  const getPlans = async () => {
    await requireNetwork();
    const products = await billing.getProducts(PRODUCT_IDS);
    if (products.length === 0) {
      throw new CodedError("storeUnreachable", `No product for productIds=${PRODUCT_IDS}`);
    }
    return sort(products, ({ productId }) => PRODUCT_IDS.indexOf(productId)).map(
      ({ productId, ...prices }) => ({ id: PLAN_IDS_BY_PRODUCT_ID.get(productId), ...prices }),
    );
  };

  const purchasePlan = async (planId) => {
    await requireNetwork();
    // Play would bill both plans at once, so an existing purchase prevents a second one.
    const entitlement =
      findPurchasedEntitlement(await billing.getPurchases()) ??
      findPurchasedEntitlement(await requestPurchase(PLANS[planId].productId));
    if (!entitlement) throw new CodedError("purchaseRefused", `No purchase for planId=${planId}`);
    return entitlement;
  };

  const getEntitlement = async () => {
    await requireNetwork();
    const purchases = await billing.getPurchases();
    const entitlement = processPurchases(purchases);
    if (entitlement.active) return entitlement;
    if (platform === "android") {
      return { ...entitlement, isPending: includesPendingPurchase(purchases) };
    }
    // iOS reports a network without internet access as reachable, and StoreKit then omits a
    // subscription whose renewal it has not downloaded. getPlans rejects if the store is unreachable.
    await getPlans();
    return entitlement;
  };

  const restorePurchases = async () => {
    await requireNetwork();
    // Play has no separate restore: getPurchases covers the whole Google account.
    if (platform === "ios") await billing.syncPurchases();
    return getEntitlement();
  };

  /** Calls `listener` when getEntitlement may have a new result. Lasts for the app's lifetime. */
  const onEntitlementChange = (listener) => {
    let wasReachable = null;
    billing.addListener("onPurchasesChange", () => listener());
    network.addNetworkStateListener(({ isInternetReachable }) => {
      if (isInternetReachable !== wasReachable) listener();
      wasReachable = isInternetReachable;
    });
  };

  const getManagementUrl = (planId) =>
    platform === "ios"
      ? "https://apps.apple.com/account/subscriptions"
      : `https://play.google.com/store/account/subscriptions?sku=${PLANS[planId].productId}&package=${config.applicationId}`;

  return {
    getPlans: translateErrors(getPlans, "storeUnreachable"),
    purchase: translateErrors(purchasePlan, "purchaseRefused"),
    restore: translateErrors(restorePurchases, "storeUnreachable"),
    getEntitlement: translateErrors(getEntitlement, "storeUnreachable"),
    onEntitlementChange,
    getManagementUrl,
  };
};
