import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Row";
import { RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { getRunResult, isCountedRun, isSpeedRun } from "../../services/runs/runResults";
import { formatOptional, formatSeconds } from "../../utils/formatting";
import { MAX_COLUMN_SCALE, useColumnWidths } from "./runSheetLayout";

/** A right-aligned figure or heading. A dropped column has the width null. */
const Cell = ({ width, ...props }) =>
  width === null ? null : (
    <AppText
      variant="detail"
      weight="medium"
      color="secondaryText"
      align="right"
      maxScale={MAX_COLUMN_SCALE}
      isNumeric
      style={[styles.cell, { minWidth: width }]}
      {...props}
    />
  );

/** The top of a day's card. Screen readers skip it, because each row names its figures. */
export const ColumnHeadings = ({ hasPasses }) => {
  const { colors, units } = useAppearance();
  const { sixFootWidth, speedWidth, resultWidth } = useColumnWidths();
  const headings = hasPasses
    ? [
        { label: "6 ft", width: sixFootWidth },
        { label: units.speedLabel, width: speedWidth },
        { label: "ET, s", width: resultWidth },
      ]
    : [{ label: "Top speed", width: resultWidth }];

  return (
    <Row gap={0} aria-hidden style={[styles.headings, { backgroundColor: colors.card }]}>
      {headings.map(({ label, width }) => (
        <Cell key={label} variant="caption" width={width}>
          {label}
        </Cell>
      ))}
    </Row>
  );
};

const getResultColor = (run) => {
  if (run.isPersonalBest) return "green";
  return isCountedRun(run) ? "text" : "secondaryText";
};

/** A pass's figures, or a Speed Run's top speed, which carries its unit because it is no ET. */
export const RunFigures = ({ run }) => {
  const { units } = useAppearance();
  const { sixFootWidth, speedWidth, resultWidth } = useColumnWidths();
  const result = getRunResult(run, units);
  const resultCell = (
    <Cell variant="heading" weight="bold" color={getResultColor(run)} width={resultWidth}>
      {result.value}
    </Cell>
  );

  if (isSpeedRun(run)) {
    return (
      <>
        {resultCell}
        <Cell variant="caption">{result.unit}</Cell>
      </>
    );
  }

  return (
    <>
      <Cell width={sixFootWidth}>{formatSeconds(run.sixFootElapsedMs)}</Cell>
      <Cell width={speedWidth}>{formatOptional(run.resultSpeedKmh, units.formatSpeed)}</Cell>
      {resultCell}
    </>
  );
};

const styles = StyleSheet.create({
  cell: { flexShrink: 0, paddingLeft: SPACING.xs },
  headings: {
    justifyContent: "flex-end",
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
