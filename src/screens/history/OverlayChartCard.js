import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { ChartLegend } from "../../components/charts/ChartLegend";
import { LineChart } from "../../components/charts/LineChart";
import { RunMarker } from "../../components/comparison/RunMarker";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import {
  buildOverlayView,
  getOverlayAxis,
  listOverlayChannelKeys,
} from "../../services/comparison/overlayViews";
import { isSpeedRun } from "../../services/runs/runResults";
import { AXIS_OPTIONS, PASS_AXES } from "../../services/timeslip/passCharts";
import { formatDuration, formatOptional } from "../../utils/formatting";

const READOUT_WIDTH = 106;
const READOUT_MAX_SCALE = 1.15;
const CHANNEL_LABELS = { gap: "Time gap", speed: "Speed", acceleration: "G" };

const summarizeView = ({ name, series, eventItems, referenceLetter, formatValue }, axis) =>
  [
    `Chart of ${name} against ${axis.label.toLowerCase()}.`,
    ...series.map(
      ({ key, summaryValue }) =>
        `${key} ${referenceLetter ? "finishes" : "peaks"} at ${formatValue(summaryValue)}.`,
    ),
    ...eventItems.map(({ label }) => `${label}.`),
  ].join(" ");

/** Without a cursor, the readout holds each series' summaryValue. */
const describeReadout = ({ name, referenceLetter }, { axis, cursorX, units }) => {
  const quantity = referenceLetter ? `Time behind ${referenceLetter}` : name;
  if (cursorX === null)
    return referenceLetter ? `${quantity} at the finish` : "Highest on the chart";
  const formatPosition = axis === PASS_AXES.time ? formatDuration : units.formatLengthWithUnit;
  return `${quantity} at ${formatPosition(cursorX * axis.divisor)}`;
};

const Readout = ({ view, title, values }) => {
  const { fontScale } = useAppearance();
  const minWidth = READOUT_WIDTH * Math.min(fontScale, READOUT_MAX_SCALE);
  return (
    <>
      <AppText variant="detail" color="secondaryText" isNumeric>
        {title}
      </AppText>
      <Row gap={0} style={styles.readouts}>
        {view.series.map(({ runIndex }, index) => (
          <Row key={runIndex} accessible gap={SPACING.xs} style={{ minWidth }}>
            <RunMarker runIndex={runIndex} />
            <AppText
              variant="detail"
              weight="semibold"
              maxScale={READOUT_MAX_SCALE}
              isNumeric
              style={styles.value}
            >
              {formatOptional(values[index], view.formatValue)}
            </AppText>
          </Row>
        ))}
      </Row>
    </>
  );
};

/** Overlays the runs and shades their events. The cursor stays put from one channel to the next. */
export const OverlayChartCard = ({ runs }) => {
  const { units } = useAppearance();
  const [selectedChannelKey, setSelectedChannelKey] = useState(null);
  const [axisKey, setAxisKey] = useState("time");
  const [cursorX, setCursorX] = useState(null);

  const channelKeys = useMemo(() => listOverlayChannelKeys(runs), [runs]);
  const channelKey = channelKeys.includes(selectedChannelKey) ? selectedChannelKey : channelKeys[0];
  const axis = useMemo(() => getOverlayAxis(runs, axisKey, units), [axisKey, runs, units]);
  const view = useMemo(
    () => channelKey && buildOverlayView({ runs, channelKey, axis, units }),
    [axis, channelKey, runs, units],
  );

  const handleAxisChange = (key) => {
    setAxisKey(key);
    setCursorX(null);
  };

  if (!view) return null;

  const values = view.series.map((entry) =>
    cursorX === null ? entry.summaryValue : entry.getValueAt(cursorX),
  );
  const isMixed = runs.some(isSpeedRun) && !runs.every(isSpeedRun);
  return (
    <Card>
      <SegmentedControl
        label="Chart"
        options={channelKeys.map((value) => ({ value, label: CHANNEL_LABELS[value] }))}
        value={channelKey}
        onChange={setSelectedChannelKey}
      />
      <Readout
        view={view}
        title={describeReadout(view, { axis, cursorX, units })}
        values={values}
      />
      <LineChart
        series={view.series}
        bands={view.bands}
        xTicks={axis.listTicks(units)}
        xUnit={axis.xUnit}
        height={180}
        summary={summarizeView(view, axis)}
        cursor={cursorX === null ? null : { x: cursorX, values }}
        onCursorChange={setCursorX}
      />
      {view.eventItems.length > 0 && <ChartLegend items={view.eventItems} />}
      <SegmentedControl
        label="Chart axis"
        options={AXIS_OPTIONS}
        value={axisKey}
        onChange={handleAxisChange}
      />
      {isMixed && channelKey !== "gap" && (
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
