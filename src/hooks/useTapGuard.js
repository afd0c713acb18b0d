import { useId } from "react";
import { DOUBLE_TAP } from "../constants/theme";

/** { controlKey, pageX, pageY, timeMs } of the latest accepted tap, on any control. */
let previousTap = null;

/** A screen reader's or keyboard's activation has no position, so its distance is NaN. */
const isSecondTap = (tap) =>
  previousTap !== null &&
  tap.timeMs - previousTap.timeMs < DOUBLE_TAP.intervalMs &&
  Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY) < DOUBLE_TAP.radius;

/**
 * Returns a Pressable's onPress. A tap can open or close a sheet, leave a screen or relabel its
 * button, so the second tap of a double tap is ignored unless it hits the same control and label.
 */
export const useTapGuard = (onPress, label) => {
  const controlKey = `${useId()} ${label}`;

  return ({ nativeEvent: { pageX, pageY, timestamp }, timeStamp }) => {
    // A touch's own timestamp excludes the time for which the first tap's render delayed it.
    const tap = { controlKey, pageX, pageY, timeMs: timestamp ?? timeStamp };
    if (isSecondTap(tap) && controlKey !== previousTap.controlKey) return;
    previousTap = tap;
    onPress();
  };
};
