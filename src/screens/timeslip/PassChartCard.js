import { useState } from "react";
import { interpolatePoint } from "../../services/timing/trace";
import { MARK_TICKS } from "../../utils/chartChannels";
import { formatSeconds } from "../../utils/formatting";
import { TraceChartCard } from "./TraceChartCard";

const DISTANCE_AXIS = {
  name: "distance",
  xTicks: MARK_TICKS,
  getX: (point) => point.distanceM,
  describePoint: (point, units) =>
    `${units.formatLength(point.distanceM)} ${units.lengthLabel} · ${formatSeconds(point.elapsedMs)} s`,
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
