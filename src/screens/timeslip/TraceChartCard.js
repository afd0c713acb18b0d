import { max } from "d3-array";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/charts/LineChart";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { useAppearance } from "../../contexts/AppearanceContext";
import {
  CHART_CHANNELS,
  formatChannelValue,
  listChannelOptions,
} from "../../services/runs/chartChannels";

/** Charts one channel of a trace at a time. `axis` is { name, getX, describePoint, xTicks or xUnit }. */
export const TraceChartCard = ({
  trace,
  axis,
  channelKeys,
  color,
  cursorPoint,
  onCursorChange,
}) => {
  const { units } = useAppearance();
  const [channelKey, setChannelKey] = useState(channelKeys[0]);
  const channel = CHART_CHANNELS[channelKey];

  const { series, summary } = useMemo(() => {
    const points = trace.map((point) => ({
      x: axis.getX(point),
      y: channel.getValue(point, units),
    }));
    const peak = formatChannelValue(
      channel,
      max(points, (point) => point.y),
      units,
    );
    return {
      series: [{ key: channel.label, color, points, hasFill: true }],
      summary: `Chart of ${channel.label} against ${axis.name}, with a peak of ${peak}.`,
    };
  }, [axis, channel, color, trace, units]);

  const cursorValue = channel.getValue(cursorPoint, units);
  return (
    <Card>
      <Row isSpread>
        <AppText variant="heading" weight="bold" isNumeric>
          {formatChannelValue(channel, cursorValue, units)}
          {"\n"}
          <AppText variant="detail" color="secondaryText" isNumeric>
            at {axis.describePoint(cursorPoint, units)}
          </AppText>
        </AppText>
        {/* Without this View, Yoga stretches the control to a line of its own. */}
        <View>
          <SegmentedControl
            label="Chart"
            options={listChannelOptions(channelKeys)}
            value={channelKey}
            onChange={setChannelKey}
          />
        </View>
      </Row>
      <LineChart
        series={series}
        xTicks={axis.xTicks}
        xUnit={axis.xUnit}
        includesZero={channelKey !== "altitude"}
        summary={summary}
        cursor={{ x: axis.getX(cursorPoint), values: [cursorValue] }}
        onCursorChange={onCursorChange}
      />
    </Card>
  );
};
