import { AppText } from "../../components/AppText";
import { MetricTiles } from "../../components/MetricTiles";
import { formatCount, formatSeconds, MISSING_VALUE } from "../../utils/formatting";

const formatRate = (rate) =>
  rate === null ? MISSING_VALUE : `${Number((rate * 100).toFixed(1))}%`;

export const DriverStats = ({ profile }) => {
  const { passCount, startCount, redLightRate, bestReactionMs, meanReactionMs } = profile;
  return (
    <>
      <MetricTiles
        metrics={[
          {
            label: "Best reaction, s",
            value: formatSeconds(bestReactionMs),
            color: bestReactionMs === null ? "text" : "green",
          },
          { label: "Average reaction, s", value: formatSeconds(meanReactionMs) },
        ]}
      />
      <MetricTiles
        metrics={[
          { label: "Passes", value: passCount.toLocaleString("en-US") },
          { label: "Red lights", value: formatRate(redLightRate) },
        ]}
      />
      <AppText variant="caption" color="secondaryText" align="center">
        {startCount === 0
          ? "Reaction times come from Race and Head-to-Head passes."
          : `From ${formatCount(startCount, "start")} on the tree. Best and average leave out red lights and passes without good data.`}
      </AppText>
    </>
  );
};
