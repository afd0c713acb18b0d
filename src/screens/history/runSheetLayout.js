import { useWindowDimensions } from "react-native";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";

export const MODE_TILE_SIZE = 36;
export const MODE_TILE_GAP = 10;
/** Limits the text of a row's first line. The line below it wraps, and so can grow further. */
export const MAX_COLUMN_SCALE = 1.3;

/** In pt, at a text scale of 1. A longer figure widens its column. */
const WIDTHS = { title: 92, sixFoot: 48, speed: 46, result: 64 };
/** The screen's margins, the card's padding and the mode tile. */
const FIXED_WIDTH = 4 * SPACING.lg + MODE_TILE_SIZE + MODE_TILE_GAP;

/**
 * Returns the { sixFootWidth, speedWidth, resultWidth } of the columns, in pt. A column that does
 * not fit has the width null: first the 6 ft time, then the speed.
 */
const computeColumnWidths = (windowWidth, fontScale) => {
  const scale = Math.min(fontScale, MAX_COLUMN_SCALE);
  const spareWidth = (windowWidth - FIXED_WIDTH) / scale - WIDTHS.title - WIDTHS.result;
  return {
    sixFootWidth: spareWidth >= WIDTHS.speed + WIDTHS.sixFoot ? WIDTHS.sixFoot * scale : null,
    speedWidth: spareWidth >= WIDTHS.speed ? WIDTHS.speed * scale : null,
    resultWidth: WIDTHS.result * scale,
  };
};

export const useColumnWidths = () =>
  computeColumnWidths(useWindowDimensions().width, useAppearance().fontScale);
