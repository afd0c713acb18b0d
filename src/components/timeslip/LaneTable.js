import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { MARKS } from "../../constants/timing";
import { useAppearance } from "../../contexts/AppearanceContext";
import { hasRedLight } from "../../services/headToHead/raceResult";
import { computeGreenToStartMs } from "../../services/headToHead/runSummary";
import { findFinishSplit, findSplit } from "../../services/runs/splits";
import { formatAccelG, formatSeconds, MISSING_VALUE } from "../../utils/formatting";
import { AppText } from "../AppText";
import { FittedNumber } from "../FittedNumber";
import { ListCard } from "../ListCard";
import { Row } from "../Row";

const buildSplitMeasure = ({ distanceFt }) => ({
  label: `${distanceFt} ft`,
  getValue: (summary) => findSplit(summary, distanceFt)?.elapsedMs,
});

/**
 * The sum that decides the race. A red light makes the measures that `startsAtGreen` smaller without
 * making them better.
 */
const FINISH_MEASURES = [
  { label: "Green to start", startsAtGreen: true, getValue: computeGreenToStartMs },
  { ...buildSplitMeasure(MARKS.at(-1)), operator: "+" },
  {
    label: "Green to finish",
    operator: "=",
    isTotal: true,
    startsAtGreen: true,
    getValue: (summary) => summary.greenToFinishMs,
  },
];

const listPassMeasures = (units) => [
  { label: "Reaction", startsAtGreen: true, getValue: (summary) => summary.reactionMs },
  ...MARKS.slice(0, -1).map(buildSplitMeasure),
  {
    label: `Trap, ${units.speedLabel}`,
    isHigherBetter: true,
    getValue: (summary) => findFinishSplit(summary)?.speedKmh,
    formatValue: units.formatSpeed,
  },
  {
    label: "Peak G",
    isHigherBetter: true,
    getValue: ({ peakAccelG }) => (peakAccelG > 0 ? peakAccelG : null),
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
  const isComparable =
    otherValue != null && !summary.disqualification && formatValue(otherValue) !== text;
  const isBetter = isComparable && (isHigherBetter ? value > otherValue : value < otherValue);
  return { value: text, color: isBetter ? "green" : "text" };
};

const MeasureRow = ({ measure, lanes: [left, right] }) => {
  const leftCell = buildCell(measure, left.summary, right.summary);
  const rightCell = buildCell(measure, right.summary, left.summary);
  const { label, operator, isTotal } = measure;
  const size = isTotal ? 24 : 20;
  return (
    <Row
      accessible
      aria-label={`${label}. Left lane: ${leftCell.value}. Right lane: ${rightCell.value}`}
      gap={SPACING.xs}
      style={styles.row}
    >
      <FittedNumber {...leftCell} size={size} align="left" style={styles.cell} />
      <AppText
        variant="detail"
        color={isTotal ? "text" : "secondaryText"}
        weight={isTotal ? "semibold" : "regular"}
        align="center"
        maxScale={1.15}
        style={styles.label}
      >
        {operator ? `${operator} ${label}` : label}
      </AppText>
      <FittedNumber {...rightCell} size={size} align="right" style={styles.cell} />
    </Row>
  );
};

/** The two lanes' figures, with the better of each pair in green. */
export const LaneTable = ({ lanes }) => {
  const { units } = useAppearance();
  return [FINISH_MEASURES, listPassMeasures(units)].map((measures) => (
    <ListCard key={measures[0].label}>
      {measures.map((measure) => (
        <MeasureRow key={measure.label} measure={measure} lanes={lanes} />
      ))}
    </ListCard>
  ));
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  cell: { flex: 4 },
  label: { flex: 5 },
});
