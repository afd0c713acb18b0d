import { useState } from "react";
import { useSelector } from "react-redux";
import { useServices } from "../contexts/ServicesContext";
import { selectAccount } from "../store/accountSlice";
import { useGuardedMutation } from "./useGuardedMutation";
import { useSecondsUntil } from "./useNow";

const RESEND_DELAY_MS = 30_000;

const useAccountService = () => useServices().accountService;

/** Returns { status, email }, where status is "signedOut", "signedIn" or "expired". */
export const useAccount = () => useSelector(selectAccount);

export const useIsSignInAvailable = () => useAccountService().isAvailable;

export const useRequestCode = () =>
  useGuardedMutation({ mutationFn: useAccountService().requestCode });

export const useSignIn = () => useGuardedMutation({ mutationFn: useAccountService().signIn });

export const useSignOut = () => useAccountService().signOut;

export const useDeleteAccount = () =>
  useGuardedMutation({ mutationFn: useAccountService().deleteAccount });

/** Counts down, from mount or restartCountdown, to when another code may be requested. */
export const useResendCountdown = () => {
  const { clock } = useServices();
  const computeDeadline = () => clock.getMonotonicMs() + RESEND_DELAY_MS;
  const [deadlineMs, setDeadlineMs] = useState(computeDeadline);
  return {
    remainingSeconds: useSecondsUntil(deadlineMs),
    restartCountdown: () => setDeadlineMs(computeDeadline()),
  };
};
