import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";
import { CODE_LIFETIME_MINUTES } from "./accountRules.mjs";

/** Returns the age in ms of the unexpired code that was sent to `email`, or null without one. */
export const getSentCodeAgeMs = ({ sentCode }, email, nowMs) => {
  if (sentCode?.email !== email) return null;
  const ageMs = nowMs - sentCode.sentAt;
  return ageMs >= 0 && ageMs < minutesToMilliseconds(CODE_LIFETIME_MINUTES) ? ageMs : null;
};
