import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LanePlot } from "../../components/charts/LanePlot";
import { Row } from "../../components/Row";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatOffset } from "../../services/events/eventTexts";
import { listDistanceTicks } from "../../services/timeslip/passCharts";

/** The line of the first metres is known only this well at the finish. */
const MIN_OFFSET_M = 0.6;

/** The pass from above, against the line on which it left. */
export const LineCard = ({ passLine: { points }, events, isTimed }) => {
  const { units } = useAppearance();
  const { offsetM } = points.at(-1);
  const description =
    Math.abs(offsetM) < MIN_OFFSET_M
      ? "Straight"
      : `${formatOffset(offsetM, units)} at the ${isTimed ? "finish" : "end"}`;

  return (
    <Card>
      <Row isSpread>
        <AppText role="heading" variant="label">
          Line
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {description}
        </AppText>
      </Row>
      <LanePlot
        points={points}
        events={events}
        ticks={listDistanceTicks(units)}
        summary={`The pass from above. ${description}.`}
      />
    </Card>
  );
};
