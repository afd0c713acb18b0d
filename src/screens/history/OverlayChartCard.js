import { greatest, max } from "d3-array";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/charts/LineChart";
import { RunMarker } from "../../components/comparison/RunMarker";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { SPACING } from "../../constants/theme";
import { FINISH_MARK } from "../../constants/timing";
import { useAppearance } from "../../contexts/AppearanceContext";
import { buildOverlayViews } from "../../services/comparison/overlayViews";
import { MARK_TICKS } from "../../services/runs/chartChannels";
import { isSpeedRun } from "../../services/runs/runResults";
import { MISSING_VALUE } from "../../utils/formatting";

const READOUT_WIDTH = 106;
const READOUT_MAX_SCALE = 1.15;

const getLetter = (runIndex) => COMPARISON_MARKERS[runIndex].letter;

/** Passes are charted in metres with the marks as ticks, and Speed Runs in the racer's own unit. */
const getAxis = (runs, units) =>
  runs.every(isSpeedRun)
    ? { unitsPerM: units.convertLength(1), xUnit: units.lengthLabel }
    : { unitsPerM: 1, xTicks: MARK_TICKS };

const getInitialCursorM = (runs) => {
  if (!runs.every(isSpeedRun)) return FINISH_MARK.distanceM / 2;
  const points = runs.flatMap((run) => run.trace);
  return greatest(points, (point) => point.speedMs)?.distanceM ?? 0;
};

const buildSeries = ({ runIndex, points }, unitsPerM) => {
  const { letter, color, dashPattern } = COMPARISON_MARKERS[runIndex];
  return {
    key: letter,
    color,
    dashPattern,
    points: points.map(({ x, y }) => ({ x: x * unitsPerM, y })),
  };
};

const summarizeView = ({ key, label, lines, formatValue }) => {
  const lineSummaries = lines.map(({ runIndex, points }) =>
    key === "timeGap"
      ? `${getLetter(runIndex)} finishes at ${formatValue(points.at(-1).y)}.`
      : `${getLetter(runIndex)} peaks at ${formatValue(max(points, (point) => point.y))}.`,
  );
  return [`Chart of ${label} against distance.`, ...lineSummaries].join(" ");
};

const CursorReadout = ({ view, distanceM, values }) => {
  const { fontScale, units } = useAppearance();
  const minWidth = READOUT_WIDTH * Math.min(fontScale, READOUT_MAX_SCALE);
  return (
    <>
      <AppText variant="detail" color="secondaryText" isNumeric>
        At {units.formatLengthWithUnit(distanceM)}
        {view.key === "timeGap" && `, time behind ${getLetter(view.referenceRunIndex)}`}
      </AppText>
      <Row gap={0} style={styles.readouts}>
        {view.lines.map(({ runIndex }, index) => (
          <Row key={runIndex} accessible gap={SPACING.xs} style={{ minWidth }}>
            <RunMarker runIndex={runIndex} />
            <AppText
              variant="detail"
              weight="semibold"
              maxScale={READOUT_MAX_SCALE}
              isNumeric
              style={styles.value}
            >
              {values[index] === null ? MISSING_VALUE : view.formatValue(values[index])}
            </AppText>
          </Row>
        ))}
      </Row>
    </>
  );
};

/** Overlays the runs against distance. The cursor keeps its distance from one view to the next. */
export const OverlayChartCard = ({ runs }) => {
  const { units } = useAppearance();
  const [viewKey, setViewKey] = useState("speed");
  const [cursorDistanceM, setCursorDistanceM] = useState(() => getInitialCursorM(runs));
  const views = useMemo(() => buildOverlayViews(runs, units), [runs, units]);
  const view = views.find(({ key }) => key === viewKey) ?? views[0];
  const { unitsPerM, ...axisProps } = getAxis(runs, units);
  const series = useMemo(
    () => view?.lines.map((line) => buildSeries(line, unitsPerM)),
    [unitsPerM, view],
  );

  if (!view) return null;

  const endDistanceM = max(view.lines, (line) => line.points.at(-1).x);
  const distanceM = Math.min(cursorDistanceM, endDistanceM);
  const values = view.lines.map((line) => line.getValueAt(distanceM));
  const isMixed = runs.some(isSpeedRun) && !runs.every(isSpeedRun);

  return (
    <Card>
      <SegmentedControl
        label="Chart"
        options={views.map(({ key, label }) => ({ value: key, label }))}
        value={view.key}
        onChange={setViewKey}
      />
      <CursorReadout view={view} distanceM={distanceM} values={values} />
      <LineChart
        {...axisProps}
        series={series}
        height={200}
        summary={summarizeView(view)}
        cursor={{ x: distanceM * unitsPerM, values }}
        onCursorChange={(x) => setCursorDistanceM(x / unitsPerM)}
      />
      {isMixed && view.key !== "timeGap" && (
        <AppText variant="caption" color="secondaryText">
          A Speed Run is drawn for its first 132 ft.
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  readouts: { flexWrap: "wrap", rowGap: SPACING.xs },
  value: { marginRight: SPACING.sm },
});
