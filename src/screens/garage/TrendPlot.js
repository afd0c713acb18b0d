import { useMemo, useState } from "react";
import { AppText } from "../../components/AppText";
import { LineChart } from "../../components/charts/LineChart";
import { SettingsRow } from "../../components/SettingsRow";
import { useNow } from "../../hooks/useNow";
import { formatCount, formatDateTime, formatDuration } from "../../utils/formatting";
import { buildTrendChart } from "./trendChart";

const TREND_PASS_COUNT = 20;

/** Plots the newest passes in order. Touching the chart selects one, whose timeslip can then be opened. */
export const TrendPlot = ({ passes: trackPasses, bestRunId, onOpenRun }) => {
  const nowMs = useNow();
  const [selectedRunId, setSelectedRunId] = useState(null);
  const passes = useMemo(() => trackPasses.slice(-TREND_PASS_COUNT), [trackPasses]);
  const chart = useMemo(() => buildTrendChart(passes, bestRunId), [bestRunId, passes]);

  const selectedIndex = passes.findIndex(({ id }) => id === selectedRunId);
  const selectedPass = passes[selectedIndex];

  return (
    <>
      <LineChart
        {...chart}
        includesZero={false}
        cursor={selectedPass && { x: selectedIndex, values: [selectedPass.finishElapsedMs / 1000] }}
        onCursorChange={(x) => setSelectedRunId(passes[Math.round(x)].id)}
      />
      <AppText variant="detail" color="secondaryText">
        ET in seconds of the last {formatCount(passes.length, "counted pass", "counted passes")}{" "}
        here.
      </AppText>
      {selectedPass && (
        <SettingsRow
          icon="receipt-text-outline"
          color="blue"
          label={formatDuration(selectedPass.finishElapsedMs)}
          value={formatDateTime(selectedPass.startedAt, nowMs)}
          onPress={() => onOpenRun(selectedPass.id)}
        />
      )}
    </>
  );
};
