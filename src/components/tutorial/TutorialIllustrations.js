import { StyleSheet, View } from "react-native";
import { RUN_MODES } from "../../constants/runs";
import { SPACING, THEME_COLORS } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatSeconds } from "../../utils/formatting";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { DataTable } from "../DataTable";
import { FittedNumber } from "../FittedNumber";
import { Icon } from "../Icon";
import { IconTile } from "../IconTile";
import { Pill } from "../Pill";
import { RingGauge } from "../RingGauge";
import { Row } from "../Row";
import { StartingTree } from "../StartingTree";
import { DragStripScene } from "./DragStripScene";

const EXAMPLE_LAMPS = {
  preStage: true,
  stage: true,
  ambers: [false, false, true],
  green: false,
  red: false,
};
const EXAMPLE_SPLITS = [
  { label: "6 ft", elapsedMs: 412, speedKmh: 30.4 },
  { label: "66 ft", elapsedMs: 1402, speedKmh: 91.6 },
  { label: "132 ft", elapsedMs: 2104, speedKmh: 115.6 },
];

const LabelledTile = ({ icon, color, label }) => (
  <View style={styles.tile}>
    <IconTile icon={icon} color={color} size={64} />
    <AppText variant="caption" weight="semibold" maxScale={1} align="center">
      {label}
    </AppText>
  </View>
);

export const ModesIllustration = () => (
  <Card style={styles.modes}>
    <DragStripScene />
    {Object.values(RUN_MODES).map(({ icon, color, label, description }) => (
      <Row key={label}>
        <IconTile icon={icon} color={color} />
        <View style={styles.modeText}>
          <AppText variant="label">{label}</AppText>
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
        </View>
      </Row>
    ))}
  </Card>
);

export const StagingIllustration = () => (
  <Card style={styles.card}>
    <RingGauge size={150} fraction={1} color="green">
      <FittedNumber value="5/5" size={40} />
    </RingGauge>
    <Row gap={SPACING.sm} style={styles.wrapping}>
      <Pill icon="check" label="Airborne" color="green" />
      <Pill icon="check" label="3D Speed off" color="green" />
    </Row>
  </Card>
);

export const TreeIllustration = () => (
  <Card style={[styles.card, styles.tree]}>
    <StartingTree leftLamps={EXAMPLE_LAMPS} rightLamps={EXAMPLE_LAMPS} />
  </Card>
);

export const ResultsIllustration = () => {
  const { units } = useAppearance();
  const rows = EXAMPLE_SPLITS.map(({ label, elapsedMs, speedKmh }) => ({
    label,
    cells: [{ value: formatSeconds(elapsedMs) }, { value: units.formatSpeed(speedKmh) }],
  }));
  return (
    <Card style={styles.card}>
      <FittedNumber value={formatSeconds(EXAMPLE_SPLITS.at(-1).elapsedMs)} unit="s" size={56} />
      <DataTable headers={["Time, s", `Speed, ${units.speedLabel}`]} rows={rows} />
    </Card>
  );
};

export const BackupIllustration = () => (
  <Card style={styles.card}>
    <Row gap={0} style={styles.steps}>
      <LabelledTile icon="cellphone" color="blue" label="This phone" />
      <Icon name="arrow-right" color="secondaryText" />
      <LabelledTile icon="file-check" color="green" label="One file" />
      <Icon name="arrow-right" color="secondaryText" />
      <LabelledTile icon="backup-restore" color="purple" label="Any phone" />
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: 380, justifyContent: "center", gap: SPACING.lg },
  tree: {
    minHeight: 220,
    backgroundColor: THEME_COLORS.dark.background,
    borderWidth: 1,
    borderColor: THEME_COLORS.dark.separator,
  },
  wrapping: { flexWrap: "wrap", justifyContent: "center", rowGap: SPACING.lg },
  modes: { gap: SPACING.md },
  modeText: { flex: 1 },
  tile: { alignItems: "center", gap: SPACING.sm },
  steps: { justifyContent: "space-evenly" },
});
