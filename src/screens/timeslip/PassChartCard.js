import { max } from "d3-array";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { GHOST_STYLE } from "../../components/charts/chartGeometry";
import { ChartLegend } from "../../components/charts/ChartLegend";
import { LineChart } from "../../components/charts/LineChart";
import { DeferredContent } from "../../components/DeferredContent";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { describeEvent, listEventLabels } from "../../services/events/eventTexts";
import { listChannelOptions } from "../../services/runs/chartChannels";
import {
  AXIS_OPTIONS,
  buildPassChart,
  getAxisX,
  getPointAtX,
  listEventBands,
  PASS_AXES,
} from "../../services/timeslip/passCharts";
import { formatDuration, joinDetails } from "../../utils/formatting";

const CHART_HEIGHT = 150;
const CHANNEL_OPTIONS = listChannelOptions(["acceleration", "speed"]);
const GAP_OPTION = { value: "gap", label: "Gap" };

const summarizeChart = ({ name, line, formatValue }, { axis, events, units }) =>
  [
    `Chart of ${name} against ${axis.label.toLowerCase()}, with a peak of ${formatValue(max(line.points, (point) => point.y))}.`,
    ...events.map((event) => `${describeEvent(event, units)}.`),
  ].join(" ");

const listLegendItems = (chart, { reference, events }) =>
  [
    { label: `This pass, ${chart.unit}`, color: "blue" },
    chart.ghostLine && {
      label: `${reference.title}, ${formatDuration(reference.run.finishElapsedMs)}`,
      ...GHOST_STYLE,
    },
    events.length > 0 && {
      label: listEventLabels(events).join(", "),
      color: "orange",
      isBand: true,
    },
  ].filter(Boolean);

const CursorReadout = ({ point, valueText, referenceText }) => {
  const { units } = useAppearance();
  return (
    <AppText variant="detail" color="secondaryText" align="center" isNumeric>
      <AppText variant="detail" weight="bold" isNumeric>
        {valueText}
      </AppText>{" "}
      {joinDetails(
        `at ${formatDuration(point.elapsedMs)}`,
        units.formatLengthWithUnit(point.distanceM),
        referenceText,
      )}
    </AppText>
  );
};

/** G, speed or the time gap, with `reference` as a ghost and the events shaded. */
export const PassChartCard = ({ trace, events, reference }) => {
  const { units } = useAppearance();
  const [selectedChannelKey, setSelectedChannelKey] = useState("acceleration");
  const [axisKey, setAxisKey] = useState("time");
  const [cursorPoint, setCursorPoint] = useState(null);

  const axis = PASS_AXES[axisKey];
  const referenceTrace = reference?.run.trace.length > 1 ? reference.run.trace : null;
  const channelOptions = referenceTrace ? [...CHANNEL_OPTIONS, GAP_OPTION] : CHANNEL_OPTIONS;
  const channelKey = (
    channelOptions.find(({ value }) => value === selectedChannelKey) ?? channelOptions[0]
  ).value;

  const { chart, series, bands } = useMemo(() => {
    const passChart = buildPassChart({ channelKey, axis, trace, referenceTrace, units });
    const { line, ghostLine } = passChart;
    return {
      chart: passChart,
      series: [
        ghostLine && { key: "ghost", ...ghostLine, ...GHOST_STYLE },
        { key: "pass", ...line, color: "blue", hasFill: true },
      ].filter(Boolean),
      bands: listEventBands(events, trace, axis),
    };
  }, [axis, channelKey, events, referenceTrace, trace, units]);

  const handleCursorChange = (x) => setCursorPoint(getPointAtX(trace, axis, x) ?? trace.at(-1));

  const cursorX = cursorPoint && getAxisX(cursorPoint, axis);
  const values = cursorPoint && series.map((entry) => entry.getValueAt(cursorX));
  const hasReferenceValue = values?.length > 1 && values[0] !== null && channelKey !== "gap";
  return (
    <Card style={styles.card}>
      <Row isSpread gap={SPACING.sm}>
        <View style={styles.control}>
          <SegmentedControl
            label="Chart"
            options={channelOptions}
            value={channelKey}
            onChange={setSelectedChannelKey}
          />
        </View>
        <View style={styles.control}>
          <SegmentedControl
            label="Chart axis"
            options={AXIS_OPTIONS}
            value={axisKey}
            onChange={setAxisKey}
          />
        </View>
      </Row>
      <View style={styles.plot}>
        <DeferredContent>
          <LineChart
            series={series}
            bands={bands}
            xTicks={axis.listTicks(units)}
            xUnit={axis.xUnit}
            height={CHART_HEIGHT}
            summary={summarizeChart(chart, { axis, events, units })}
            cursor={cursorPoint && { x: cursorX, values }}
            onCursorChange={handleCursorChange}
          />
        </DeferredContent>
      </View>
      {values?.at(-1) != null && (
        <CursorReadout
          point={cursorPoint}
          valueText={chart.formatValue(values.at(-1))}
          referenceText={hasReferenceValue && `${reference.title} ${chart.formatValue(values[0])}`}
        />
      )}
      <ChartLegend items={listLegendItems(chart, { reference, events })} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  control: { flexGrow: 1 },
  plot: { height: CHART_HEIGHT },
});
