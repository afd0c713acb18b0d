import { MetricTiles } from "../../components/MetricTiles";
import { formatDial, getDialResult } from "../../services/dialIn/dialResult";
import { formatSeconds } from "../../utils/formatting";

/** Renders only for a pass with a dial and an ET. */
export const DialCard = ({ run }) => {
  const result = getDialResult(run);
  if (result === null) return null;

  const { overMs, isBreakout, packageMs } = result;
  const metrics = [
    { label: "Dial, s", value: formatDial(run.dialMs) },
    {
      label: isBreakout ? "Under, s" : "Over, s",
      value: formatSeconds(Math.abs(overMs)),
      color: isBreakout ? "red" : "text",
    },
    packageMs !== null && { label: "Package, s", value: formatSeconds(packageMs) },
  ];
  return <MetricTiles metrics={metrics.filter(Boolean)} />;
};
