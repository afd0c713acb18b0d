import { useSelector } from "react-redux";
import { useServices } from "../contexts/ServicesContext";
import { getSentCodeAgeMs } from "../services/account/sentCode";
import { selectAccount } from "../store/accountSlice";
import { useGuardedMutation } from "./useGuardedMutation";
import { useNow, useSecondsUntil } from "./useNow";

const RESEND_DELAY_MS = 30_000;

const useAccountService = () => useServices().accountService;

/** Returns the Account that accountSlice.js describes. */
export const useAccount = () => useSelector(selectAccount);

export const useIsSignInAvailable = () => useAccountService().isAvailable;

export const useRequestCode = () =>
  useGuardedMutation({ mutationFn: useAccountService().requestCode });

export const useEnsureCode = () =>
  useGuardedMutation({ mutationFn: useAccountService().ensureCode });

/** Returns the age in ms of the unexpired code that was sent to `email`, or null without one. */
export const useSentCodeAgeMs = (email) => getSentCodeAgeMs(useAccount(), email, useNow());

export const useSignIn = () => useGuardedMutation({ mutationFn: useAccountService().signIn });

export const useSignOut = () => useAccountService().signOut;

export const useDeleteAccount = () =>
  useGuardedMutation({ mutationFn: useAccountService().deleteAccount });

/** Counts down the seconds until another code may be requested for `email`. */
export const useResendCountdown = (email) => {
  const { clock } = useServices();
  const ageMs = useSentCodeAgeMs(email) ?? RESEND_DELAY_MS;
  return useSecondsUntil(clock.getMonotonicMs() + RESEND_DELAY_MS - ageMs);
};
