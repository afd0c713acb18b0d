import { AppText } from "../../components/AppText";
import { estimateLongestWordEm } from "../../utils/textWidth";

/** An enlarged word that is wider than this would break beside a badge on a small phone. */
const MAX_ENLARGED_WORD_EM = 7;

/** A name for a row's title. One with a long word keeps the label size, so that it is not broken. */
export const RacerName = ({ name, variant = "label" }) =>
  estimateLongestWordEm(name) > MAX_ENLARGED_WORD_EM ? (
    <AppText variant="label" maxScale={1}>
      {name}
    </AppText>
  ) : (
    <AppText variant={variant}>{name}</AppText>
  );
