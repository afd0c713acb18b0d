import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { TreeTypeRow } from "../../components/connected/recording/TreeTypeRow";
import { MessageState } from "../../components/MessageState";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SPACING } from "../../constants/theme";
import { useHeadToHeadActions, useLobby } from "../../hooks/useHeadToHead";
import { formatDriverName } from "../../utils/formatting";
import { LobbyScreenFrame } from "./LobbyScreenFrame";
import { SearchStatus } from "./SearchStatus";

const LANE_OPTIONS = [
  { value: "left", label: "Left lane" },
  { value: "right", label: "Right lane" },
];

export const HostingView = () => {
  const { options, joinRequest, setHostLane, acceptGuest, declineGuest } = useLobby();
  const { leaveRace } = useHeadToHeadActions();

  const footer = joinRequest ? (
    <Row isSpread gap={SPACING.sm}>
      <Button label="Decline" variant="secondary" style={styles.answer} onPress={declineGuest} />
      <Button label="Accept" style={styles.answer} onPress={acceptGuest} />
    </Row>
  ) : (
    <Button label="Stop hosting" variant="secondary" onPress={leaveRace} />
  );

  return (
    <LobbyScreenFrame subtitle={`Hosting as ${formatDriverName(options.driver)}`} footer={footer}>
      {joinRequest ? (
        <MessageState
          icon="sword-cross"
          color="green"
          title={`${formatDriverName(joinRequest.racer)} wants to race`}
          message={joinRequest.racer.vehicleName}
        />
      ) : (
        <SearchStatus />
      )}
      <Card>
        <AppText variant="label">Your lane</AppText>
        <SegmentedControl
          label="Your lane"
          options={LANE_OPTIONS}
          value={options.laneHost}
          onChange={setHostLane}
        />
      </Card>
      <TreeTypeRow />
    </LobbyScreenFrame>
  );
};

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
