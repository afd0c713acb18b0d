const SHARED_COLORS = {
  filledButton: "#0064D6",
  destructiveButton: "#C81E14",
  onFilled: "#FFFFFF",
  scrim: "#00000099",
};

export const THEME_COLORS = {
  dark: {
    ...SHARED_COLORS,
    background: "#000000",
    card: "#1C1C1E",
    control: "#2C2C2E",
    separator: "#38383A",
    inputBorder: "#68686A",
    text: "#FFFFFF",
    secondaryText: "#AEAEB2",
    blue: "#2E93FF",
    green: "#34C759",
    orange: "#FF9500",
    red: "#FF554B",
    purple: "#C76FF4",
  },
  light: {
    ...SHARED_COLORS,
    background: "#F2F2F7",
    card: "#FFFFFF",
    control: "#E9E9EE",
    separator: "#E0E0E5",
    inputBorder: "#949494",
    text: "#1C1C1E",
    secondaryText: "#5F5F66",
    blue: "#0064D6",
    green: "#1B7A35",
    orange: "#9C5600",
    red: "#C81E14",
    purple: "#8944AB",
  },
};

export const LAMP_COLORS = {
  stage: { lit: "#CFE6FF", unlit: "#1A2027" },
  amber: { lit: "#FFB000", unlit: "#2B2009" },
  green: { lit: "#2EE860", unlit: "#0E2415" },
  red: { lit: "#FF3B30", unlit: "#2D1110" },
};

export const TINT_OPACITY = 0.12;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const RADII = { card: 20, tile: 16, button: 14, chip: 12, sheet: 28, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
/** Two taps within this time and distance, in points, are one double tap. */
export const DOUBLE_TAP = { intervalMs: 500, radius: 32 };
export const FLOATING_BAR = { inset: 20, height: 65, radius: 20 };
export const FLOATING_SHADOW = "0px 4px 16px rgba(0, 0, 0, 0.18)";

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

/** `maxScale` limits how far the racer's text size enlarges the variant. */
export const TEXT_VARIANTS = {
  caption: { size: 12, weight: "medium", maxScale: 2 },
  detail: { size: 14, weight: "regular", maxScale: 2 },
  body: { size: 16, weight: "regular", maxScale: 2 },
  label: { size: 16, weight: "semibold", maxScale: 2 },
  heading: { size: 18, weight: "semibold", maxScale: 1.8 },
  section: { size: 20, weight: "semibold", maxScale: 1.6 },
  title: { size: 24, weight: "bold", maxScale: 1.3 },
  largeTitle: { size: 28, weight: "bold", maxScale: 1.2 },
};

export const TEXT_SCALES = [
  { value: 1, label: "Default" },
  { value: 1.15, label: "Large" },
  { value: 1.3, label: "Largest" },
];

export const SPRING_MOTION = { damping: 15, stiffness: 150, mass: 1 };
export const EASE_MOTION = { duration: 300 };
