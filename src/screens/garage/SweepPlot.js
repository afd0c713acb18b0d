import { least, mean } from "d3-array";
import { useMemo, useState } from "react";
import { AppText } from "../../components/AppText";
import { LineChart } from "../../components/charts/LineChart";
import { SettingsRow } from "../../components/SettingsRow";
import { buildSettingSweep } from "../../services/garage/settingSweep";
import { formatFieldValue } from "../../services/setups/setupValues";
import { formatDuration, formatPassCount, joinDetails } from "../../utils/formatting";
import { describeSweep } from "./setupTexts";
import { buildSweepChart } from "./sweepChart";

/** Opens the quickest pass at one value. It describes the comparable passes, where there are any. */
const ValueRow = ({ sweep, field, value, onOpenRun }) => {
  const passes =
    sweep.points.find((point) => point.value === value)?.passes ??
    sweep.passes.filter((pass) => pass.value === value);
  const bestPass = least(passes, (pass) => pass.finishElapsedMs);
  return (
    <SettingsRow
      icon="receipt-text-outline"
      color="blue"
      label={`Best at ${formatFieldValue(field, value)}: ${formatDuration(bestPass.finishElapsedMs)}`}
      value={joinDetails(
        formatPassCount(passes.length),
        `avg\u00A0${formatDuration(mean(passes, (pass) => pass.finishElapsedMs))}`,
      )}
      onPress={() => onOpenRun(bestPass.id)}
    />
  );
};

/** Plots ET against one numeric field. Touching the chart selects a value. */
export const SweepPlot = ({ passes, field, onOpenRun }) => {
  const [selectedValue, setSelectedValue] = useState(null);
  const sweep = useMemo(() => buildSettingSweep(passes, field), [field, passes]);
  const chart = useMemo(() => buildSweepChart(sweep, field), [field, sweep]);

  const { headline, detail } = describeSweep(sweep, field);
  const hasSelection = sweep.passes.some((pass) => pass.value === selectedValue);
  const hasGrayDots =
    sweep.points.length > 0 &&
    sweep.passes.length > sweep.points.flatMap((point) => point.passes).length;

  const handleCursorChange = (x) =>
    setSelectedValue(least(sweep.passes, (pass) => Math.abs(pass.value - x)).value);

  return (
    <>
      <LineChart
        {...chart}
        includesZero={false}
        cursor={hasSelection ? { x: selectedValue, values: [] } : null}
        onCursorChange={handleCursorChange}
      />
      <AppText variant="detail" color="secondaryText">
        <AppText variant="detail" weight="semibold">
          {headline}
        </AppText>{" "}
        {detail}
      </AppText>
      {hasGrayDots && (
        <AppText variant="caption" color="secondaryText">
          Gray passes ran with other settings, and are left out.
        </AppText>
      )}
      {hasSelection && (
        <ValueRow sweep={sweep} field={field} value={selectedValue} onOpenRun={onOpenRun} />
      )}
    </>
  );
};
