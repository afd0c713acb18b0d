import { max } from "d3-array";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/charts/LineChart";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useAppearance } from "../../contexts/AppearanceContext";
import { listChannelOptions } from "../../services/runs/chartChannels";
import { buildPassChart, getAxisX, PASS_AXES } from "../../services/timeslip/passCharts";

const AXIS = PASS_AXES.time;

/** Charts one channel of the trace against time. onCursorChange takes seconds. */
export const SpeedRunChartCard = ({ trace, cursorPoint, onCursorChange }) => {
  const { units } = useAppearance();
  const [channelKey, setChannelKey] = useState("speed");
  const hasAltitude = useMemo(() => trace.every((point) => point.altM !== null), [trace]);

  const { chart, series, summary } = useMemo(() => {
    const channelChart = buildPassChart({ channelKey, axis: AXIS, trace, units });
    const { name, line, formatValue } = channelChart;
    const peakText = formatValue(max(line.points, (point) => point.y));
    return {
      chart: channelChart,
      series: [{ key: name, color: "purple", points: line.points, hasFill: true }],
      summary: `Chart of ${name} against time, with a peak of ${peakText}.`,
    };
  }, [channelKey, trace, units]);

  const cursorS = getAxisX(cursorPoint, AXIS);
  const cursorValue = chart.line.getValueAt(cursorS);
  return (
    <Card>
      <Row isSpread>
        <AppText variant="heading" weight="bold" isNumeric>
          {chart.formatValue(cursorValue)}
          {"\n"}
          <AppText variant="detail" color="secondaryText" isNumeric>
            at {cursorS.toFixed(1)} s
          </AppText>
        </AppText>
        {/* Without this View, Yoga stretches the control to a line of its own. */}
        <View>
          <SegmentedControl
            label="Chart"
            options={listChannelOptions([
              "speed",
              "acceleration",
              ...(hasAltitude ? ["altitude"] : []),
            ])}
            value={channelKey}
            onChange={setChannelKey}
          />
        </View>
      </Row>
      <LineChart
        series={series}
        xUnit={AXIS.xUnit}
        includesZero={channelKey !== "altitude"}
        summary={summary}
        cursor={{ x: cursorS, values: [cursorValue] }}
        onCursorChange={onCursorChange}
      />
    </Card>
  );
};
