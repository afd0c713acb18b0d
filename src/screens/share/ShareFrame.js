import { range } from "d3-array";
import { useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { AppText } from "../../components/AppText";
import { BrandMark } from "../../components/BrandMark";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { RADII, SPACING, THEME_COLORS } from "../../constants/theme";
import { AppearanceProvider } from "../../contexts/AppearanceContext";

/** 1,080 pixels on a 3× screen. */
export const IMAGE_WIDTH = 360;

const PAPER_WIDTH = IMAGE_WIDTH - 2 * SPACING.lg;
const PAPER_COLOR = THEME_COLORS.light.card;
const GRADIENT_HEIGHT = 380;
const TOOTH_COUNT = 24;
const TOOTH_HEIGHT = 7;

/** The width inside a Card that is a child of ShareFrame. */
export const CONTENT_WIDTH = PAPER_WIDTH - 2 * SPACING.lg;

const BackgroundGradient = ({ color }) => {
  const gradientId = useId();
  return (
    <Svg width={IMAGE_WIDTH} height={GRADIENT_HEIGHT} style={styles.gradient} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={THEME_COLORS.dark.background} />
          <Stop offset="1" stopColor={THEME_COLORS.dark[color]} />
        </LinearGradient>
      </Defs>
      <Rect width={IMAGE_WIDTH} height={GRADIENT_HEIGHT} fill={`url(#${gradientId})`} />
    </Svg>
  );
};

const SerratedEdge = () => {
  const toothWidth = PAPER_WIDTH / TOOTH_COUNT;
  const teeth = range(TOOTH_COUNT).map(
    (index) => `L${(index + 0.5) * toothWidth} ${TOOTH_HEIGHT}L${(index + 1) * toothWidth} 1`,
  );
  return (
    <Svg width={PAPER_WIDTH} height={TOOTH_HEIGHT} style={styles.edge} aria-hidden>
      <Path d={`M0 0V1${teeth.join("")}V0Z`} fill={PAPER_COLOR} />
    </Svg>
  );
};

/**
 * The shared image: `children` are Cards, printed on a paper slip below the Slipline name. Its
 * width, colors and text size are fixed, so that it looks the same from every phone.
 */
export const ShareFrame = ({ label, icon, color, children }) => {
  const { fontScale: systemFontScale } = useWindowDimensions();
  return (
    <AppearanceProvider scheme="dark" textScale={1 / systemFontScale}>
      <View style={styles.frame}>
        <BackgroundGradient color={color} />
        <Row gap={SPACING.sm}>
          <BrandMark size={30} />
          <AppText variant="section" weight="bold" style={styles.brandName}>
            Slipline
          </AppText>
          <Icon name={icon} color={color} size={18} />
          <AppText variant="detail" weight="semibold">
            {label}
          </AppText>
        </Row>
        <View>
          <View style={styles.paper}>
            <AppearanceProvider scheme="light">{children}</AppearanceProvider>
          </View>
          <SerratedEdge />
        </View>
      </View>
    </AppearanceProvider>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: IMAGE_WIDTH,
    gap: SPACING.md,
    overflow: "hidden",
    padding: SPACING.lg,
    backgroundColor: THEME_COLORS.dark.background,
  },
  gradient: { position: "absolute", left: 0, bottom: 0 },
  brandName: { flex: 1 },
  paper: {
    borderTopLeftRadius: RADII.tile,
    borderTopRightRadius: RADII.tile,
    backgroundColor: PAPER_COLOR,
  },
  // The overlap hides the seam that pixel rounding leaves below the paper.
  edge: { marginTop: -1 },
});
