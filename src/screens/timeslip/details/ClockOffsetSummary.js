import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { MIN_BEAM_PASS_COUNT } from "../../../constants/tracks";
import { formatClockOffset } from "../../../services/tracks/trackTexts";
import { formatMissingPassCount, formatPassCount } from "../../../utils/formatting";

export const ClockOffsetSummary = ({ clockOffset }) => {
  const { passCount, meanMs } = clockOffset;
  if (meanMs === null) {
    const missingSlips = formatMissingPassCount(MIN_BEAM_PASS_COUNT - passCount);
    return (
      <AppText variant="detail" color="secondaryText">
        Add the track’s ET to{" "}
        {passCount === 0 ? `${MIN_BEAM_PASS_COUNT} counted passes` : missingSlips} to see how its
        clocks differ from Slipline’s.
      </AppText>
    );
  }

  return (
    <View accessible>
      <AppText variant="detail" weight="medium" color="secondaryText">
        This track’s clocks
      </AppText>
      <AppText variant="title" isNumeric>
        {formatClockOffset(clockOffset)}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        They read {meanMs < 0 ? "quicker" : "slower"} than Slipline, over{" "}
        {formatPassCount(passCount)}.
      </AppText>
    </View>
  );
};
