import * as Network from "expo-network";
import { Platform } from "react-native";
import { StoreBilling } from "../../modules/store-billing";
import { createSubscriptionService } from "../services/subscription/subscriptionService";

/** Returns the SubscriptionService of this platform's store. */
export const createStoreSubscriptionService = ({ config, clock }) =>
  createSubscriptionService({
    billing: StoreBilling,
    network: Network,
    platform: Platform.OS,
    config,
    clock,
  });
