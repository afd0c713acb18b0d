import { SPACING } from "../constants/theme";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

const MAX_SHORT_LENGTH = 2;
const MIN_FONT_SIZE = 13;

/** A racing number, or a helmet when there is none. A long number widens the tile. */
export const RacerBadge = ({ racingNumber, color, size = 44 }) => {
  if (!racingNumber) return <IconTile icon="racing-helmet" color={color} size={size} />;

  const sizeRatio = racingNumber.length <= MAX_SHORT_LENGTH ? 0.42 : 0.26;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * sizeRatio));
  const tileStyle = { width: "auto", minWidth: size, maxWidth: 2.2 * size };
  return (
    <IconTile color={color} size={size} style={[tileStyle, { paddingHorizontal: SPACING.xs }]}>
      <AppText
        weight="bold"
        color={color}
        numberOfLines={1}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.28) }}
      >
        {racingNumber}
      </AppText>
    </IconTile>
  );
};
