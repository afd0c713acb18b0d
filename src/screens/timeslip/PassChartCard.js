import { useState } from "react";
import { MARK_TICKS } from "../../services/runs/chartChannels";
import { interpolatePoint } from "../../services/timing/trace";
import { formatDuration, joinDetails } from "../../utils/formatting";
import { TraceChartCard } from "./TraceChartCard";

const DISTANCE_AXIS = {
  name: "distance",
  xTicks: MARK_TICKS,
  getX: (point) => point.distanceM,
  describePoint: (point, units) =>
    joinDetails(units.formatLengthWithUnit(point.distanceM), formatDuration(point.elapsedMs)),
};

export const PassChartCard = ({ trace }) => {
  const [cursorDistanceM, setCursorDistanceM] = useState(trace.at(-1).distanceM / 2);
  return (
    <TraceChartCard
      trace={trace}
      axis={DISTANCE_AXIS}
      channelKeys={["speed", "acceleration"]}
      color="blue"
      cursorPoint={interpolatePoint(trace, "distanceM", cursorDistanceM) ?? trace.at(-1)}
      onCursorChange={setCursorDistanceM}
    />
  );
};
