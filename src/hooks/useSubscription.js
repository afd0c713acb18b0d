import { useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";

export const usePlans = () =>
  useQuery({ queryKey: ["plans"], queryFn: useServices().subscriptionService.getPlans });

export const usePurchasePlan = () =>
  useMutation({ mutationFn: useServices().entitlementService.purchasePlan });
