import { View } from "react-native";
import { RUN_MODES } from "../../../constants/runs";
import { useAppearance } from "../../../contexts/AppearanceContext";
import { useLiveReadings } from "../../../hooks/useRecording";
import { KMH_PER_MPS } from "../../../utils/units";
import { AppText } from "../../AppText";
import { FittedNumber } from "../../FittedNumber";
import { DistanceBar } from "../../recording/DistanceBar";
import { FittedRing } from "../../recording/FittedRing";

const DRAG_FULL_SCALE_MPS = 42;
const SPEED_RUN_FULL_SCALE_MPS = 70;

const Readout = ({ label, value, unit }) => (
  <View>
    <FittedNumber value={value} unit={unit} size={56} />
    <AppText color="secondaryText" align="center">
      {label}
    </AppText>
  </View>
);

/** The only component that a live sample re-renders. */
export const LiveReadouts = ({ mode }) => {
  const { units } = useAppearance();
  const { speedMps, maxSpeedMps, elapsedMs, distanceM, hasGap } = useLiveReadings();
  const { hasSplits, color: modeColor } = RUN_MODES[mode];
  // Red and green mean the tree's lamps on this screen, so those modes use blue.
  const color = hasSplits ? "blue" : modeColor;

  return (
    <>
      <FittedRing
        fraction={speedMps / (hasSplits ? DRAG_FULL_SCALE_MPS : SPEED_RUN_FULL_SCALE_MPS)}
        color={color}
        isInstant
      >
        <FittedNumber
          value={units.formatSpeed(speedMps * KMH_PER_MPS, 0)}
          size={104}
          minLength={3}
        />
        <AppText variant="section" weight="regular" color="secondaryText">
          {units.speedLabel}
        </AppText>
      </FittedRing>
      {hasSplits ? (
        <>
          <Readout label="Elapsed" value={(elapsedMs / 1000).toFixed(2)} unit="s" />
          <DistanceBar distanceM={distanceM} color={color} />
        </>
      ) : (
        <Readout
          label={`${hasGap ? "Max while in range" : "Max so far"} · ${Math.floor(elapsedMs / 1000)} s`}
          value={units.formatSpeed(maxSpeedMps * KMH_PER_MPS)}
          unit={units.speedLabel}
        />
      )}
    </>
  );
};
