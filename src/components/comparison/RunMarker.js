import { COMPARISON_MARKERS } from "../../constants/comparison";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Row } from "../Row";

/** The shape and letter of the compared run at runIndex. */
export const RunMarker = ({ runIndex }) => {
  const { letter, color, icon } = COMPARISON_MARKERS[runIndex];
  return (
    <Row gap={3}>
      <Icon name={icon} color={color} size={12} />
      <AppText variant="detail" weight="bold" color={color} maxScale={1.3}>
        {letter}
      </AppText>
    </Row>
  );
};
