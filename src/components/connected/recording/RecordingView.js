import { StyleSheet, View } from "react-native";
import { RUN_MODES } from "../../../constants/runs";
import { SPACING } from "../../../constants/theme";
import { useRaceEntry } from "../../../hooks/useRaceEntry";
import { joinDetails } from "../../../utils/formatting";
import { AppText } from "../../AppText";
import { Pill } from "../../Pill";
import { Row } from "../../Row";
import { Screen } from "../../Screen";
import { RunControls } from "./RunControls";
import { RunProgress } from "./RunProgress";

const describeActivity = ({ stateName, isCheckingLogger }) => {
  if (stateName === "downloading") return { icon: "download", label: "Saving" };
  if (isCheckingLogger) return { icon: "magnify", label: "Checking", color: "orange" };
  return { icon: "record-circle", label: "Recording", color: "red" };
};

const EntryLine = ({ text }) => (
  <AppText variant="detail" color="secondaryText" align="right" numberOfLines={1} maxScale={1.1}>
    {text}
  </AppText>
);

/** Armed, Recording, Out of range and Downloading. `state` is the recording service's. */
export const RecordingView = ({ state, onCancel }) => {
  const { driver, vehicle } = useRaceEntry(state.run);
  return (
    <Screen footer={<RunControls state={state} onCancel={onCancel} />}>
      <Row style={styles.header}>
        <Pill {...describeActivity(state)} />
        <View style={styles.entry}>
          <EntryLine text={joinDetails(RUN_MODES[state.run.mode].label, driver?.name)} />
          <EntryLine text={vehicle?.name} />
        </View>
      </Row>
      <View style={styles.progress}>
        <RunProgress state={state} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: 44 },
  entry: { flex: 1, minWidth: 0 },
  progress: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
});
