/** Props of a Notice or MessageState, keyed by entitlement status. */
export const STATUS_TEXTS = {
  none: {
    icon: "flag-checkered",
    color: "blue",
    title: "Not subscribed",
    message: "Subscribe to record passes. History, compare, export and backup stay free.",
  },
  pending: {
    icon: "timer-sand",
    color: "orange",
    title: "Waiting for approval",
    message: "Recording unlocks as soon as the store confirms the payment. No need to buy again.",
  },
  active: {
    icon: "check-decagram",
    color: "green",
    title: "Subscription active",
    message: "You can record in every mode.",
  },
  expired: {
    icon: "calendar-remove",
    color: "orange",
    title: "Your subscription has ended",
    message: "Your saved runs are all still here. Subscribe again to record new ones.",
  },
  stale: {
    icon: "wifi-off",
    color: "orange",
    title: "Go online to record again",
    message:
      "Slipline confirms your subscription every 3 days. A moment of signal or a friend's hotspot is enough.",
  },
  clockSetBack: {
    icon: "clock-alert-outline",
    color: "orange",
    title: "This phone's clock went back",
    message: "Correct the date and time, or go online for a moment to confirm your subscription.",
  },
};

/** Props of a Notice, keyed by the code of a SubscriptionService error. */
export const STORE_ERROR_TEXTS = {
  storeUnreachable: {
    icon: "wifi-off",
    color: "orange",
    title: "Can't reach the store",
    message: "Check your signal and that this phone is signed in to its app store.",
  },
  purchaseCancelled: {
    icon: "close-circle-outline",
    color: "blue",
    title: "Cancelled",
    message: "You haven't been charged.",
  },
  purchaseRefused: {
    icon: "credit-card-off-outline",
    color: "red",
    title: "The store refused the purchase",
    message: "Check the payment method and purchase limits of your store account, then try again.",
  },
  purchaseUnverified: {
    icon: "shield-alert-outline",
    color: "red",
    title: "Couldn't confirm the purchase",
    message: "Check this phone's date and time, then tap Restore purchases.",
  },
  nothingToRestore: {
    icon: "restore",
    color: "blue",
    title: "Nothing to restore",
    message: "This store account has no active subscription. Did you subscribe with another one?",
  },
};
