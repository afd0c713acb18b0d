import { greatest } from "d3-array";
import { useMemo, useState } from "react";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DeferredContent } from "../../components/DeferredContent";
import { FittedNumber } from "../../components/FittedNumber";
import { MetricTiles } from "../../components/MetricTiles";
import { RunBadges } from "../../components/timeslip/RunBadges";
import { useAppearance } from "../../contexts/AppearanceContext";
import { interpolatePoint } from "../../services/timing/trace";
import { formatAccelG, joinDetails, MISSING_VALUE } from "../../utils/formatting";
import { DataNotice } from "./DataNotice";
import { RouteCard } from "./RouteCard";
import { TraceChartCard } from "./TraceChartCard";

const TIME_AXIS = {
  name: "time",
  xUnit: "s",
  getX: (point) => point.elapsedMs / 1000,
  describePoint: (point) => `${(point.elapsedMs / 1000).toFixed(1)} s`,
};

const listMetrics = ({ peakAccelG, elevationChangeM, distanceM }, units) => [
  { label: "Peak G", value: formatAccelG(peakAccelG) },
  {
    label: `Elevation, ${units.lengthLabel}`,
    value: elevationChangeM === null ? MISSING_VALUE : units.formatLength(elevationChangeM),
  },
  { label: `Distance, ${units.lengthLabel}`, value: units.formatLength(distanceM) },
];

/** The chart and the route share one cursor, which starts at the fastest point. */
const ChartAndRoute = ({ trace, fastestLabel }) => {
  const [cursorMs, setCursorMs] = useState(
    () => greatest(trace, (point) => point.speedMs).elapsedMs,
  );
  const hasAltitude = useMemo(() => trace.every((point) => point.altM !== null), [trace]);
  const cursorPoint = interpolatePoint(trace, "elapsedMs", cursorMs) ?? trace.at(-1);

  return (
    <>
      <TraceChartCard
        trace={trace}
        axis={TIME_AXIS}
        channelKeys={["speed", "acceleration", ...(hasAltitude ? ["altitude"] : [])]}
        color="purple"
        cursorPoint={cursorPoint}
        onCursorChange={(seconds) => setCursorMs(seconds * 1000)}
      />
      <RouteCard trace={trace} cursorPoint={cursorPoint} fastestLabel={fastestLabel} />
    </>
  );
};

export const SpeedRunSlip = ({ timeslip }) => {
  const { units } = useAppearance();
  const { run, trace, bestRun, isPersonalBest } = timeslip;

  return (
    <>
      <Card>
        <RunBadges timeslip={timeslip} />
        <FittedNumber
          value={units.formatSpeed(run.stats.maxSpeedKmh)}
          unit={units.speedLabel}
          size={72}
        />
        <AppText variant="detail" color="secondaryText" align="center">
          {joinDetails(
            "Max speed",
            bestRun &&
              `${isPersonalBest ? "previous best" : "best"} ${units.formatSpeedWithUnit(bestRun.resultSpeedKmh)}`,
          )}
        </AppText>
      </Card>
      <DataNotice run={run} />
      <MetricTiles metrics={listMetrics(run.stats, units)} />
      <DeferredContent>
        {trace.length > 1 && (
          <ChartAndRoute
            key={run.status}
            trace={trace}
            fastestLabel={units.formatSpeedWithUnit(run.stats.maxSpeedKmh)}
          />
        )}
      </DeferredContent>
    </>
  );
};
