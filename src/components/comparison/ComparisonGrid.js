import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { COMPARISON_MARKERS, MAX_COMPARED_RUN_COUNT } from "../../constants/comparison";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatTimeOfDay, MISSING_VALUE } from "../../utils/formatting";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Separator } from "../Separator";
import { RunMarker } from "./RunMarker";

const LABEL_WIDTH = 78;
const WIDE_CELL = { width: 76, variant: "label", maxScale: 1.3 };
const NARROW_CELL = { width: 61, variant: "detail", maxScale: 1.15 };

const describeCell = ({ text, isBest, isRedLight }, runIndex) =>
  [
    `${COMPARISON_MARKERS[runIndex].letter}: ${text === MISSING_VALUE ? "none" : text}`,
    isBest && "best",
    isRedLight && "red light",
  ]
    .filter(Boolean)
    .join(", ");

const getCellColor = ({ text, isBest, isRedLight }) => {
  if (isRedLight) return "red";
  if (isBest) return "green";
  return text === MISSING_VALUE ? "secondaryText" : "text";
};

const Caption = (props) => (
  <AppText variant="caption" color="secondaryText" maxScale={1} {...props} />
);

const ValueCell = ({ cell, variant, maxScale }) => (
  <View style={styles.cell}>
    <Row gap={1}>
      {cell.isBest && <Icon name="star" color="green" size={13} />}
      <AppText
        variant={variant}
        maxScale={maxScale}
        weight="bold"
        color={getCellColor(cell)}
        isNumeric
      >
        {cell.text}
      </AppText>
    </Row>
    {cell.isRedLight && (
      <Caption color="red" weight="bold">
        RED
      </Caption>
    )}
  </View>
);

/** One column for each run. Where a label does not fit beside the cells, it moves above them. */
export const ComparisonGrid = ({ runs, rows, hasDates = false }) => {
  const { fontScale } = useAppearance();
  const { width, ...textProps } = runs.length < MAX_COMPARED_RUN_COUNT ? WIDE_CELL : NARROW_CELL;
  const scale = Math.min(fontScale, textProps.maxScale);
  const cellsStyle = [styles.cells, { width: width * scale * runs.length }];
  const labelStyle = { minWidth: LABEL_WIDTH * scale };
  const isOneDay = runs.every((run) => isSameDay(run.startedAt, runs[0].startedAt));

  return (
    <View>
      <Row gap={0} style={[styles.row, styles.header]}>
        <View style={labelStyle} />
        <View style={cellsStyle}>
          {runs.map(({ id, startedAt }, runIndex) => (
            <View key={id} accessible style={styles.cell}>
              <RunMarker runIndex={runIndex} />
              {hasDates && !isOneDay && <Caption>{format(startedAt, "MMM d")}</Caption>}
              {hasDates && <Caption>{formatTimeOfDay(startedAt)}</Caption>}
            </View>
          ))}
        </View>
      </Row>
      {rows.map(({ label, cells }) => (
        <Fragment key={label}>
          <Separator />
          <Row
            accessible
            aria-label={[label, ...cells.map(describeCell)].join(". ")}
            gap={0}
            style={styles.row}
          >
            <AppText variant="detail" color="secondaryText" maxScale={scale} style={labelStyle}>
              {label}
            </AppText>
            <View style={cellsStyle}>
              {cells.map((cell, runIndex) => (
                <ValueCell key={runs[runIndex].id} cell={cell} {...textProps} />
              ))}
            </View>
          </Row>
        </Fragment>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", paddingVertical: 9 },
  header: { paddingTop: 0 },
  cells: { flexDirection: "row", flexGrow: 1, maxWidth: "100%" },
  cell: { flex: 1, alignItems: "flex-end", justifyContent: "center" },
});
