import { greatest } from "d3-array";
import { useState } from "react";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DeferredContent } from "../../components/DeferredContent";
import { FittedNumber } from "../../components/FittedNumber";
import { MetricTiles } from "../../components/MetricTiles";
import { SectionHeader } from "../../components/SectionHeader";
import { RunBadges } from "../../components/timeslip/RunBadges";
import { PASS_DISTANCE_M } from "../../constants/timing";
import { useAppearance } from "../../contexts/AppearanceContext";
import { getMeasuredStats, getRunResult } from "../../services/runs/runResults";
import { listStretchMetrics } from "../../services/speedRun/stretchMetrics";
import { interpolatePoint } from "../../services/timing/trace";
import { formatAccelG, formatOptional, joinDetails } from "../../utils/formatting";
import { AccelerationTimes } from "./AccelerationTimes";
import { DataNotice } from "./DataNotice";
import { RouteCard } from "./RouteCard";
import { SpeedRunChartCard } from "./SpeedRunChartCard";

const listMetrics = ({ peakAccelG, elevationChangeM, distanceM }, units) =>
  [
    ["Peak G", peakAccelG, formatAccelG],
    [`Elevation, ${units.lengthLabel}`, elevationChangeM, units.formatLength],
    [`Distance, ${units.lengthLabel}`, distanceM, units.formatLength],
  ].map(([label, value, formatValue]) => ({
    label,
    value: formatOptional(value, formatValue),
  }));

/** The chart and the route share one cursor, which starts at the fastest point. */
const ChartAndRoute = ({ trace, stats }) => {
  const { units } = useAppearance();
  const [cursorMs, setCursorMs] = useState(
    () => greatest(trace, (point) => point.speedMs).elapsedMs,
  );
  const cursorPoint = interpolatePoint(trace, "elapsedMs", cursorMs) ?? trace.at(-1);
  const tracedDistanceM = trace.at(-1).distanceM;

  return (
    <>
      <SpeedRunChartCard
        trace={trace}
        cursorPoint={cursorPoint}
        onCursorChange={(seconds) => setCursorMs(seconds * 1000)}
      />
      <RouteCard
        trace={trace}
        cursorPoint={cursorPoint}
        fastestLabel={units.formatSpeedWithUnit(stats.maxSpeedKmh)}
      />
      {stats.distanceM - tracedDistanceM > PASS_DISTANCE_M && (
        <AppText variant="detail" color="secondaryText" align="center">
          The times, chart and route show the fastest run of this recording, which was{" "}
          {units.formatLengthWithUnit(tracedDistanceM)} long.
        </AppText>
      )}
    </>
  );
};

export const SpeedRunSlip = ({ timeslip }) => {
  const { units } = useAppearance();
  const { run, trace, fastestStretch, bestRun, isPersonalBest } = timeslip;

  return (
    <>
      <Card>
        <RunBadges timeslip={timeslip} />
        <FittedNumber {...getRunResult(run, units)} size={72} />
        <AppText variant="detail" color="secondaryText" align="center">
          {joinDetails(
            "Max speed",
            bestRun &&
              `${isPersonalBest ? "previous best" : "best"} ${units.formatSpeedWithUnit(bestRun.resultSpeedKmh)}`,
          )}
        </AppText>
      </Card>
      <DataNotice run={run} />
      <AccelerationTimes trace={trace} />
      <MetricTiles metrics={listMetrics(getMeasuredStats(run), units)} />
      {trace.length > 1 && (
        <DeferredContent>
          <ChartAndRoute key={run.status} trace={trace} stats={run.stats} />
          <SectionHeader title="Over the fastest stretch" />
          <MetricTiles metrics={listStretchMetrics(fastestStretch, units)} />
        </DeferredContent>
      )}
    </>
  );
};
