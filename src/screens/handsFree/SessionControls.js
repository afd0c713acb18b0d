import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Row } from "../../components/Row";
import { SPACING } from "../../constants/theme";
import { useHandsFreeActions, useHandsFreeState } from "../../hooks/useHandsFree";
import { useRecordingActions } from "../../hooks/useRecording";

export const SessionControls = ({ recording, onChangeSetup }) => {
  const isRunning = useHandsFreeState(({ stateName }) => stateName === "running");
  const { finishSession } = useHandsFreeActions();
  const { deferDownload } = useRecordingActions();

  if (!isRunning) {
    const isWaitingForLogger = recording.stateName !== "idle" && recording.loggerProblem !== null;
    return (
      <Button
        label={isWaitingForLogger ? "Download later" : "Finishing"}
        variant="secondary"
        isLarge
        isBusy={!isWaitingForLogger}
        onPress={deferDownload}
      />
    );
  }
  return (
    <Row isSpread>
      <Button
        label="Change"
        variant="secondary"
        icon="tune-variant"
        style={styles.button}
        onPress={onChangeSetup}
      />
      <Button label="Finish" variant="secondary" style={styles.button} onPress={finishSession} />
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: "47%", minHeight: 60, paddingHorizontal: SPACING.sm },
});
