import { StyleSheet } from "react-native";
import { CaptionedFigure } from "../../components/CaptionedFigure";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { Pill } from "../../components/Pill";
import { Row } from "../../components/Row";
import { Separator } from "../../components/Separator";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useNow } from "../../hooks/useNow";
import { formatGearing } from "../../services/setups/setupValues";
import {
  formatAge,
  formatOptional,
  formatSeconds,
  joinDetails,
  MISSING_VALUE,
} from "../../utils/formatting";

const listFigures = ({ bestPass, bestSpeedRun, bestTrapSpeedKmh, setup }, units) => {
  const speedKmh = bestSpeedRun?.resultSpeedKmh ?? bestTrapSpeedKmh;
  return [
    { label: "Best ET, s", value: formatSeconds(bestPass?.finishElapsedMs) },
    {
      label: `${bestSpeedRun ? "Top" : "Best"} ${units.speedLabel}`,
      value: formatOptional(speedKmh, units.formatSpeed),
    },
    { label: "Gearing", value: formatGearing(setup) ?? MISSING_VALUE },
  ];
};

export const VehicleCard = ({ vehicle, isSelected, onPress }) => {
  const { units } = useAppearance();
  const nowMs = useNow();

  const figures = listFigures(vehicle, units);
  const subtitle = joinDetails(
    vehicle.class,
    vehicle.lastRunAt === null ? "No runs yet" : `Ran ${formatAge(vehicle.lastRunAt, nowMs)}`,
  );
  const spokenParts = [
    isSelected ? `${vehicle.name}, selected` : vehicle.name,
    subtitle,
    ...figures.map(({ label, value }) => `${label}: ${value}`),
  ];

  return (
    <Card aria-label={spokenParts.join(". ")} style={styles.card} onPress={onPress}>
      <ListRow
        leading={<IconTile icon="car-sports" />}
        title={vehicle.name}
        subtitle={subtitle}
        trailing={isSelected && <Pill label="Selected" color="green" />}
        hasChevron={!isSelected}
      />
      <Separator />
      <Row style={styles.figures}>
        {figures.map(({ label, value }) => (
          <CaptionedFigure key={label} label={label} value={value} size={24} minLength={5} />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  figures: { alignItems: "flex-end", paddingVertical: SPACING.md },
});
