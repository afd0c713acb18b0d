import { PaywallScreen } from "../../screens/subscription/PaywallScreen";

export const SUBSCRIPTION_ROUTES = [{ name: "Paywall", component: PaywallScreen }];
