import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { ConfirmModal } from "../../components/ConfirmModal";
import { RunStatus } from "../../components/recording/RunStatus";
import { Screen } from "../../components/Screen";
import { SPACING } from "../../constants/theme";
import { useTimeslip } from "../../hooks/useRuns";
import { useScreenReaderAnnouncement } from "../../hooks/useScreenReaderAnnouncement";
import { formatSeconds } from "../../utils/formatting";

const describeProgress = ({ hasPeerSummary, pairing: { opponent } }) =>
  hasPeerSummary
    ? { fraction: 0.9, title: "Saving on both phones…", message: "Keep the phones close together." }
    : {
        fraction: 0.5,
        title: `Waiting for ${opponent.name}'s car`,
        message: "The result follows once that car is back in range.",
      };

/** From the end of this phone's run until both phones hold the dual slip. */
export const SavingView = ({ session, isConfirmingStop, onConfirmingStopChange, onStop }) => {
  const elapsedMs = useTimeslip(session.runId).data?.run.finishElapsedMs;
  const progress = describeProgress(session);
  useScreenReaderAnnouncement(progress.title);

  const footer = (
    <Button
      label="Stop waiting"
      variant="secondary"
      isLarge
      onPress={() => onConfirmingStopChange(true)}
    />
  );

  return (
    <Screen footer={footer}>
      <View style={styles.status}>
        <RunStatus
          icon="flag-checkered"
          figure={elapsedMs && { value: formatSeconds(elapsedMs), unit: "s" }}
          {...progress}
        />
      </View>
      <ConfirmModal
        isVisible={isConfirmingStop && session.stateName === "saving"}
        title="Stop waiting?"
        message="Your own run is kept, but neither phone gets a result."
        confirmLabel="End the race"
        cancelLabel="Keep waiting"
        onConfirm={onStop}
        onClose={() => onConfirmingStopChange(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg },
});
