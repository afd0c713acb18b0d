/** Swiping back only from the edge leaves horizontal drags to the chart cursors. */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
