import { createEmitter } from "../../src/utils/emitter";

const createNativeError = (code) => Object.assign(new Error(`Simulated code=${code}`), { code });

/**
 * The native module of modules/store-billing, for a buyer whose payment needs approval. StoreKit
 * rejects such a purchase and lists nothing; Play lists it as pending.
 */
export const createFakeStoreBilling = (platform) => {
  const changes = createEmitter();
  let purchase = null;

  const getPurchases = async () => {
    const isListed = purchase !== null && (purchase.state !== "pending" || platform === "android");
    return isListed ? [{ ...purchase }] : [];
  };

  const updatePurchase = (newPurchase) => {
    purchase = newPurchase;
    changes.emit();
  };

  const nativeModule = {
    getProducts: async (productIds) =>
      productIds.map((productId) => ({
        productId,
        localizedPrice: "$9.99",
        price: 9.99,
        currencyCode: "USD",
      })),
    getPurchases,
    purchaseProduct: async (productId) => {
      purchase = { id: "1", productId, state: "pending", isVerified: true, isFinished: false };
      if (platform === "ios") throw createNativeError("ERR_PENDING");
      return getPurchases();
    },
    finishPurchase: async (id) => {
      if (purchase?.id !== id) throw createNativeError("ERR_STORE");
      purchase.isFinished = true;
    },
    addListener: (eventName, listener) => ({
      remove: changes.subscribe(() => eventName === "onPurchasesChange" && listener()),
    }),
    ...(platform === "ios" ? { syncPurchases: async () => {} } : { setLicenseKey: () => {} }),
  };

  return {
    nativeModule,
    getPurchase: () => purchase,
    approvePurchase: () => updatePurchase({ ...purchase, state: "purchased" }),
    /** Both stores then omit the purchase. Only StoreKit sends an event. */
    refundPurchase: () => {
      purchase = null;
      if (platform === "ios") changes.emit();
    },
  };
};
