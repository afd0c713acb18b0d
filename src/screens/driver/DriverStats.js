import { MetricTiles } from "../../components/MetricTiles";
import { formatSeconds, MISSING_VALUE } from "../../utils/formatting";

const formatRate = (rate) =>
  rate === null ? MISSING_VALUE : `${Number((rate * 100).toFixed(1))}%`;

export const DriverStats = ({ profile: { redLightRate, bestReactionMs, meanReactionMs } }) => (
  <MetricTiles
    metrics={[
      {
        label: "Best light",
        value: formatSeconds(bestReactionMs),
        color: bestReactionMs === null ? "text" : "green",
      },
      { label: "Average", value: formatSeconds(meanReactionMs) },
      { label: "Red lights", value: formatRate(redLightRate) },
    ]}
  />
);
