import { StyleSheet, View } from "react-native";
import { SPACING } from "../../../constants/theme";
import { Screen } from "../../Screen";
import { RunControls } from "./RunControls";
import { RunHeader } from "./RunHeader";
import { RunProgress } from "./RunProgress";

const describeActivity = ({ stateName, isCheckingLogger }) => {
  if (stateName === "downloading") return { icon: "download", label: "Saving" };
  if (isCheckingLogger) return { icon: "magnify", label: "Checking", color: "orange" };
  return { icon: "record-circle", label: "Recording", color: "red" };
};

/** Armed, Recording, Out of range and Downloading. `state` is the recording service's. */
export const RecordingView = ({ state, onCancel }) => (
  <Screen footer={<RunControls state={state} onCancel={onCancel} />}>
    <RunHeader pill={describeActivity(state)} run={state.run} />
    <View style={styles.progress}>
      <RunProgress state={state} />
    </View>
  </Screen>
);

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
});
