import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { MARKS } from "../../constants/timing";
import { useAppearance } from "../../contexts/AppearanceContext";
import { hasRedLight } from "../../services/headToHead/raceResult";
import { findFinishSplit, findSplit } from "../../services/runs/splits";
import { formatAccelG, formatSeconds, MISSING_VALUE } from "../../utils/formatting";
import { AppText } from "../AppText";
import { FittedNumber } from "../FittedNumber";
import { ListCard } from "../ListCard";
import { Row } from "../Row";

/** A red light makes the measures that `startsAtGreen` smaller without making them better. */
const listMeasures = (units) => [
  { label: "Reaction", startsAtGreen: true, getValue: (summary) => summary.reactionMs },
  ...MARKS.map(({ distanceFt }) => ({
    label: `${distanceFt} ft`,
    getValue: (summary) => findSplit(summary, distanceFt)?.elapsedMs,
  })),
  { label: "Green to finish", startsAtGreen: true, getValue: (summary) => summary.greenToFinishMs },
  {
    label: `Trap, ${units.speedLabel}`,
    isHigherBetter: true,
    getValue: (summary) => findFinishSplit(summary)?.speedKmh,
    formatValue: units.formatSpeed,
  },
  {
    label: "Peak G",
    isHigherBetter: true,
    getValue: (summary) => summary.peakAccelG,
    formatValue: formatAccelG,
  },
];

const buildCell = (measure, summary, otherSummary) => {
  const { getValue, formatValue = formatSeconds, isHigherBetter, startsAtGreen } = measure;
  const value = summary && getValue(summary);
  if (value == null) return { value: MISSING_VALUE, color: "secondaryText" };

  const text = formatValue(value);
  if (startsAtGreen && hasRedLight(summary)) return { value: text, color: "red" };

  const otherValue = otherSummary && getValue(otherSummary);
  const isComparable = otherValue != null && formatValue(otherValue) !== text;
  const isBetter = isComparable && (isHigherBetter ? value > otherValue : value < otherValue);
  return { value: text, color: isBetter ? "green" : "text" };
};

const MeasureRow = ({ measure, lanes: [left, right] }) => {
  const leftCell = buildCell(measure, left.summary, right.summary);
  const rightCell = buildCell(measure, right.summary, left.summary);
  return (
    <Row
      accessible
      aria-label={`${measure.label}. Left lane: ${leftCell.value}. Right lane: ${rightCell.value}`}
      gap={SPACING.xs}
      style={styles.row}
    >
      <FittedNumber {...leftCell} size={20} align="left" style={styles.cell} />
      <AppText
        variant="detail"
        color="secondaryText"
        align="center"
        maxScale={1.15}
        style={styles.label}
      >
        {measure.label}
      </AppText>
      <FittedNumber {...rightCell} size={20} align="right" style={styles.cell} />
    </Row>
  );
};

/** The two lanes' figures, with the better of each pair in green. */
export const LaneTable = ({ lanes }) => {
  const { units } = useAppearance();
  return (
    <ListCard>
      {listMeasures(units).map((measure) => (
        <MeasureRow key={measure.label} measure={measure} lanes={lanes} />
      ))}
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  cell: { flex: 3 },
  label: { flex: 4 },
});
