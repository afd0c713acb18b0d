import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ExternalRecordingsModal } from "../../components/connected/recording/ExternalRecordingsModal";
import { LoggerProblem } from "../../components/connected/recording/LoggerProblem";
import { Icon } from "../../components/Icon";
import { RunStatus } from "../../components/recording/RunStatus";
import { RingGauge } from "../../components/RingGauge";
import { Row } from "../../components/Row";
import { WAIT_REASONS } from "../../constants/handsFree";
import { SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import {
  useDelayedAnnouncement,
  useHandsFreeActions,
  useHandsFreeState,
} from "../../hooks/useHandsFree";
import { useLoggerMemory, useLoggerStatus, usePreflight } from "../../hooks/useLogger";
import { describeSessionStatus } from "./sessionTexts";

/** The logger statuses whose remedy needs a field or a button. */
const ACTIONABLE_LOGGER_STATUSES = ["locked", "bluetoothDenied", "needsSetup", "notPaired"];

const OVERRIDE_LABELS = {
  [WAIT_REASONS.awayFromStart]: "Start from here",
  [WAIT_REASONS.movementRequired]: "Stage now",
};

const StatusRow = ({ icon, color, fraction, title, message }) => (
  <Row>
    <RingGauge size={60} fraction={fraction} color={color}>
      <Icon name={icon} color={color} size={26} />
    </RingGauge>
    <View style={styles.text}>
      <AppText role="heading" variant="section" weight="bold" maxScale={1}>
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText" maxScale={1.15}>
        {message}
      </AppText>
    </View>
  </Row>
);

/**
 * Shows and speaks what the session is waiting for. `recording` is the recording service's state.
 * With `isLarge`, the status fills the screen.
 */
export const SessionStatusCard = ({ recording, isLarge }) => {
  const session = useHandsFreeState();
  const { armAtCurrentPosition } = useHandsFreeActions();
  const preflight = usePreflight();
  const loggerStatus = useLoggerStatus();
  const memory = useLoggerMemory();
  const { units } = useAppearance();
  const [externalRecordings, setExternalRecordings] = useState(null);

  const { stateName, waitReason, armingError, isAnnouncingResult } = session;
  const status = describeSessionStatus({
    session,
    recording,
    preflight,
    loggerStatus,
    memory,
    units,
  });
  useDelayedAnnouncement(stateName === "running" && !isAnnouncingResult ? status.speech : null);

  const handleCloseModal = () => setExternalRecordings(null);

  if (ACTIONABLE_LOGGER_STATUSES.includes(loggerStatus))
    return <LoggerProblem status={loggerStatus} />;

  const Container = isLarge ? View : Card;
  const overrideLabel = OVERRIDE_LABELS[waitReason];
  const hasExternalRecordings =
    waitReason === WAIT_REASONS.armingFailed && armingError?.code === "externalRecordings";
  return (
    <Container style={isLarge && styles.large}>
      {isLarge ? <RunStatus {...status} /> : <StatusRow {...status} />}
      {overrideLabel && (
        <Button label={overrideLabel} variant="secondary" onPress={armAtCurrentPosition} />
      )}
      {hasExternalRecordings && (
        <Button label="Choose" onPress={() => setExternalRecordings(armingError.details)} />
      )}
      {externalRecordings && (
        <ExternalRecordingsModal
          {...externalRecordings}
          onResolved={handleCloseModal}
          onClose={handleCloseModal}
        />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
  large: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
});
