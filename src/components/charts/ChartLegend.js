import { StyleSheet } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { AppText } from "../AppText";
import { Row } from "../Row";
import { BAND_OPACITY } from "./chartGeometry";

const SWATCH = { width: 18, height: 12 };

const LegendSwatch = ({ color, dashPattern, isBand }) => {
  const { colors } = useAppearance();
  return (
    <Svg {...SWATCH}>
      {isBand ? (
        <Rect {...SWATCH} rx={3} fill={colors[color]} fillOpacity={2 * BAND_OPACITY} />
      ) : (
        <Line
          x1={1}
          x2={SWATCH.width - 1}
          y1={SWATCH.height / 2}
          y2={SWATCH.height / 2}
          stroke={colors[color]}
          strokeWidth={2.5}
          strokeDasharray={dashPattern}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
};

/** `items` holds { label, color, dashPattern?, isBand? }. */
export const ChartLegend = ({ items }) => (
  <Row style={styles.legend}>
    {items.map(({ label, ...swatch }) => (
      <Row key={label} gap={SPACING.xs} style={styles.item}>
        <LegendSwatch {...swatch} />
        <AppText variant="caption" color="secondaryText" isNumeric style={styles.item}>
          {label}
        </AppText>
      </Row>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  legend: { flexWrap: "wrap", justifyContent: "center", rowGap: SPACING.xs },
  item: { flexShrink: 1 },
});
