import { StyleSheet, View } from "react-native";
import { RunHeader } from "../../components/connected/recording/RunHeader";
import { RunProgress } from "../../components/connected/recording/RunProgress";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SPACING } from "../../constants/theme";
import { useSessionPasses } from "../../hooks/useHandsFree";
import { useLiveReadings } from "../../hooks/useRecording";
import { EarlierPasses } from "./EarlierPasses";
import { LatestPassCard } from "./LatestPassCard";
import { SessionControls } from "./SessionControls";
import { SessionStatusCard } from "./SessionStatusCard";

const HANDS_FREE_PILL = { icon: "hand-back-right-off", label: "Hands-free" };

/** Mounts after each pass, so that the previous ET never shows while the new one loads. */
const SessionSummary = ({ firstRun, recording }) => {
  const query = useSessionPasses(firstRun);
  return (
    <QueryState query={query}>
      {({ latest, earlierRuns }) => (
        <>
          {latest && <LatestPassCard pass={latest} />}
          <SessionStatusCard recording={recording} isLarge={latest === null} />
          {earlierRuns.length > 0 && <EarlierPasses runs={earlierRuns} />}
        </>
      )}
    </QueryState>
  );
};

/** The session's results, or the live pass from its launch until it is saved. */
export const SessionView = ({ firstRun, recording, onChangeSetup }) => {
  const hasLaunched = useLiveReadings((readings) => readings.hasLaunched);
  const isPassUnderWay = hasLaunched && !["idle", "preparing"].includes(recording.stateName);
  return (
    <Screen footer={<SessionControls recording={recording} onChangeSetup={onChangeSetup} />}>
      <RunHeader pill={HANDS_FREE_PILL} run={firstRun} />
      {isPassUnderWay ? (
        <View style={styles.progress}>
          <RunProgress state={recording} />
        </View>
      ) : (
        <SessionSummary firstRun={firstRun} recording={recording} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
});
