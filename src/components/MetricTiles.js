import { StyleSheet } from "react-native";
import { RADII, SPACING } from "../constants/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { FittedNumber } from "./FittedNumber";
import { Row } from "./Row";

/** One row of tiles. `metrics` holds { label, value, color }. */
export const MetricTiles = ({ metrics }) => (
  <Row style={styles.row}>
    {metrics.map(({ label, value, color }) => (
      <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
        <FittedNumber value={value} size={24} color={color} />
        <AppText variant="caption" color="secondaryText" align="center" maxScale={1.05}>
          {label}
        </AppText>
      </Card>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  tile: {
    flex: 1,
    minWidth: 0,
    justifyContent: "center",
    gap: 0,
    borderRadius: RADII.tile,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 14,
  },
});
