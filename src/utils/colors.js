import { TINT_OPACITY } from "../constants/theme";

/** Appends an alpha channel, from 0 to 1, to a #RRGGBB color. */
export const applyOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

export const createTint = (color) => applyOpacity(color, TINT_OPACITY);
