import { DeferredContent } from "../../components/DeferredContent";
import { MetricTiles } from "../../components/MetricTiles";
import { SectionHeader } from "../../components/SectionHeader";
import { DualSlip } from "../../components/timeslip/DualSlip";
import { RUN_MODES } from "../../constants/runs";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatGearing } from "../../services/setups/setupValues";
import { formatAccelG, formatSeconds } from "../../utils/formatting";
import { DataNotice } from "./DataNotice";
import { FrozenLaneNotice } from "./FrozenLaneNotice";
import { LaunchCard } from "./LaunchCard";
import { PassChartCard } from "./PassChartCard";
import { SplitsCard } from "./SplitsCard";
import { TuneResultCard } from "./TuneResultCard";

const listMetrics = ({ mode, reactionMs, redLight, finishElapsedMs, stats, setup }, units) => {
  const gearing = formatGearing(setup);
  return [
    RUN_MODES[mode].hasTree
      ? { label: "Reaction, s", value: formatSeconds(reactionMs), color: redLight ? "red" : "text" }
      : { label: `Top ${units.speedLabel}`, value: units.formatSpeed(stats.maxSpeedKmh) },
    { label: "Peak G", value: formatAccelG(stats.peakAccelG) },
    finishElapsedMs === null
      ? { label: `Distance, ${units.lengthLabel}`, value: units.formatLength(stats.distanceM) }
      : gearing && { label: "Gearing", value: gearing },
  ].filter(Boolean);
};

export const PassSlip = ({ timeslip }) => {
  const { units } = useAppearance();
  const { run, trace, launchMotion, previousPass } = timeslip;
  return (
    <>
      {run.session && (
        <>
          <DualSlip session={run.session} />
          <SectionHeader title="Your pass" />
          <FrozenLaneNotice run={run} />
        </>
      )}
      <SplitsCard timeslip={timeslip} />
      <DataNotice run={run} />
      {RUN_MODES[run.mode].isTuning && run.splits.length > 0 && (
        <TuneResultCard run={run} previousPass={previousPass} />
      )}
      <MetricTiles metrics={listMetrics(run, units)} />
      <DeferredContent>
        {trace.length > 1 && <PassChartCard trace={trace} />}
        {launchMotion && <LaunchCard launchMotion={launchMotion} />}
      </DeferredContent>
    </>
  );
};
