import { max } from "d3-array";
import { View } from "react-native";
import Svg from "react-native-svg";
import { AppText } from "../../components/AppText";
import { buildChartGeometry } from "../../components/charts/chartGeometry";
import { ChartPlot } from "../../components/charts/ChartPlot";
import { useAppearance } from "../../contexts/AppearanceContext";
import { CHART_CHANNELS, formatChannelValue } from "../../services/runs/chartChannels";
import { getAxisX, PASS_AXES } from "../../services/timeslip/passCharts";
import { CONTENT_WIDTH } from "./ShareFrame";

/** A chart without a cursor, at the shared image's width. `lines` holds { trace, color, dashPattern? }. */
export const SpeedChart = ({ lines, hasTimeAxis, height }) => {
  const { units } = useAppearance();
  const axis = hasTimeAxis ? PASS_AXES.time : PASS_AXES.distance;
  const series = lines
    .filter(({ trace }) => trace.length > 1)
    .map(({ trace, color, dashPattern }) => ({
      key: color,
      color,
      dashPattern,
      hasFill: lines.length === 1,
      points: trace.map((point) => ({
        x: getAxisX(point, axis),
        y: CHART_CHANNELS.speed.getValue(point, units),
      })),
    }));
  if (series.length === 0) return null;

  const size = { width: CONTENT_WIDTH, height };
  const peakSpeed = max(series, ({ points }) => max(points, (point) => point.y));
  const peakText = formatChannelValue(CHART_CHANNELS.speed, peakSpeed, units);
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of speed against ${axis.label.toLowerCase()}, with a peak of ${peakText}.`}
    >
      <AppText variant="caption" color="secondaryText">
        {units.speedLabel}
      </AppText>
      <Svg {...size}>
        <ChartPlot
          geometry={buildChartGeometry({
            xTicks: axis.listTicks(units),
            xUnit: axis.xUnit,
            ...size,
            series,
            includesZero: true,
          })}
        />
      </Svg>
    </View>
  );
};
