import { useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { PLANS } from "../constants/subscription";
import { useServices } from "../contexts/ServicesContext";
import {
  getCacheDeadline,
  getEntitlementStatus,
  isCacheNearDeadline,
} from "../services/subscription/entitlementCache";
import { selectEntitlement } from "../store/entitlementSlice";
import { joinDetails } from "../utils/formatting";
import { useGuardedMutation } from "./useGuardedMutation";
import { useLinking } from "./useLinking";
import { useNow } from "./useNow";
import { useObservable } from "./useObservable";

const STATUS_SUMMARIES = {
  active: "active",
  expired: "expired",
  stale: "go online",
  clockSetBack: "go online",
};

/** Returns the cached entitlement and its status. Never calls the store. */
export const useEntitlement = () => {
  const { entitlementService } = useServices();
  const entitlement = useSelector(selectEntitlement);
  const { hasCheckFailed } = useObservable(entitlementService);
  const nowMs = useNow();

  return {
    ...entitlement,
    status: getEntitlementStatus(entitlement, nowMs),
    cacheDeadline: getCacheDeadline(entitlement),
    isNearDeadline: isCacheNearDeadline(entitlement, nowMs),
    hasCheckFailed,
  };
};

export const useIsEntitled = () => useEntitlement().status === "active";

/** Returns a text such as "Annual · active". */
export const useSubscriptionSummary = () => {
  const { status, plan } = useEntitlement();
  if (status === "none") return "Not subscribed";
  if (status === "pending") return "Purchase pending";
  return joinDetails(PLANS[plan].label, STATUS_SUMMARIES[status]);
};

export const usePlans = () =>
  useQuery({ queryKey: ["plans"], queryFn: useServices().entitlementService.getPlans });

export const usePurchasePlan = () =>
  useGuardedMutation({ mutationFn: useServices().entitlementService.purchasePlan });

export const useDismissPendingPurchase = () =>
  useServices().entitlementService.dismissPendingPurchase;

export const useRefreshEntitlement = () =>
  useGuardedMutation({ mutationFn: useServices().entitlementService.refreshEntitlement });

export const useRestorePurchases = () =>
  useGuardedMutation({ mutationFn: useServices().entitlementService.restorePurchases });

export const useSubscriptionLinks = () => {
  const { config, subscriptionService } = useServices();
  const { openUrl } = useLinking();
  return {
    openManagement: (planId) => openUrl(subscriptionService.getManagementUrl(planId)),
    openTerms: () => openUrl(config.termsUrl),
    openPrivacy: () => openUrl(config.privacyUrl),
  };
};
