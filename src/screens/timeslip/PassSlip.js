import { useState } from "react";
import { DeferredContent } from "../../components/DeferredContent";
import { MetricTiles } from "../../components/MetricTiles";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { DualSlip } from "../../components/timeslip/DualSlip";
import { useAppearance } from "../../contexts/AppearanceContext";
import { getMeasuredStats } from "../../services/runs/runResults";
import { describeFinding } from "../../services/timeslip/findings";
import { listReferences } from "../../services/timeslip/references";
import { buildSlopeMetric } from "../../services/timeslip/slopeMetric";
import { formatAccelG, formatOptional, MISSING_VALUE } from "../../utils/formatting";
import { DataNotice } from "./DataNotice";
import { DialCard } from "./DialCard";
import { FrozenLaneNotice } from "./FrozenLaneNotice";
import { LineCard } from "./LineCard";
import { PassChartCard } from "./PassChartCard";
import { SplitsCard } from "./SplitsCard";

const listMetrics = ({ run, noseUpDeg, slopePercent }) => {
  const { peakAccelG } = getMeasuredStats(run);
  return [
    { label: "Peak G", value: formatOptional(peakAccelG, formatAccelG) },
    {
      label: "Nose up",
      value: noseUpDeg === null ? MISSING_VALUE : `${Math.round(noseUpDeg)}°`,
      color: run.events.some(({ type }) => type === "noseUp") ? "orange" : "text",
    },
    buildSlopeMetric(slopePercent),
  ];
};

export const PassSlip = ({ timeslip }) => {
  const { units } = useAppearance();
  const [referenceKey, setReferenceKey] = useState(null);

  const { run, trace, passLine } = timeslip;
  const references = listReferences(timeslip);
  const reference = references.find(({ key }) => key === referenceKey) ?? references[0];
  const finding = describeFinding(timeslip, reference, units);
  return (
    <>
      {run.session && (
        <>
          <DualSlip session={run.session} />
          <SectionHeader title="Your pass" />
          <FrozenLaneNotice run={run} />
        </>
      )}
      <SplitsCard
        timeslip={timeslip}
        references={references}
        reference={reference}
        onSelectReference={setReferenceKey}
      />
      <DialCard run={run} />
      <DataNotice run={run} />
      {finding && (
        <Notice
          icon={finding.icon}
          color={finding.color}
          title={finding.title}
          message={finding.message}
        />
      )}
      <DeferredContent>
        {trace.length > 1 && (
          <PassChartCard key={run.status} trace={trace} events={run.events} reference={reference} />
        )}
        <MetricTiles metrics={listMetrics(timeslip)} />
        {passLine && (
          <LineCard
            passLine={passLine}
            events={run.events}
            isTimed={run.finishElapsedMs !== null}
          />
        )}
      </DeferredContent>
    </>
  );
};
