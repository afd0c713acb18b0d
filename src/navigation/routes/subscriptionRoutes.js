import { PaywallScreen } from "../../screens/subscription/PaywallScreen";
import { SubscriptionScreen } from "../../screens/subscription/SubscriptionScreen";

export const SUBSCRIPTION_ROUTES = [
  { name: "Paywall", component: PaywallScreen },
  { name: "Subscription", component: SubscriptionScreen },
];
