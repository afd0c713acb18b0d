import { THEME_COLORS, TINT_OPACITY } from "../../src/constants/theme";

const ACCENTS = ["blue", "green", "orange", "red", "purple"];

const parseChannels = (color) =>
  [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);

/** WCAG 2 relative luminance. */
const computeLuminance = (channels) => {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The background is first tinted with the foreground at tintOpacity. */
const computeContrast = (foreground, background, tintOpacity = 0) => {
  const foregroundChannels = parseChannels(foreground);
  const backgroundChannels = parseChannels(background).map(
    (value, index) => value + (foregroundChannels[index] - value) * tintOpacity,
  );
  const luminances = [foregroundChannels, backgroundChannels].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each(Object.entries(THEME_COLORS))("in the %s theme", (_, colors) => {
  test.each([
    ...["text", "secondaryText", ...ACCENTS].flatMap((name) => [
      [name, "background", 0],
      [name, "card", TINT_OPACITY],
    ]),
    ["secondaryText", "control", 0],
    ["onFilled", "filledButton", 0],
    ["onFilled", "destructiveButton", 0],
  ])(
    "%s on %s with a tint of %d has a contrast of at least 4.5",
    (foreground, background, tintOpacity) => {
      expect(
        computeContrast(colors[foreground], colors[background], tintOpacity),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
