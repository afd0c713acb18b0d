import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { TreeTypeRow } from "../../components/connected/recording/TreeTypeRow";
import { Row } from "../../components/Row";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SPACING } from "../../constants/theme";
import { useHeadToHeadActions, useLobby } from "../../hooks/useHeadToHead";
import { buildRacer } from "../../services/headToHead/runSummary";
import { formatDriverName } from "../../utils/formatting";
import { LobbyScreenFrame } from "./LobbyScreenFrame";
import { LobbyStatus } from "./LobbyStatus";
import { MatchupCard } from "./MatchupCard";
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
    <LobbyScreenFrame subtitle="Hosting" footer={footer}>
      {joinRequest ? (
        <LobbyStatus
          icon="sword-cross"
          color="green"
          title={`${formatDriverName(joinRequest.racer)} wants to race`}
          message="Accept to go to the line."
        />
      ) : (
        <SearchStatus />
      )}
      <MatchupCard
        localRacer={buildRacer(options)}
        localLane={options.laneHost}
        opponent={joinRequest?.racer}
      />
      <SegmentedControl
        label="Your lane"
        options={LANE_OPTIONS}
        value={options.laneHost}
        onChange={setHostLane}
      />
      <TreeTypeRow />
    </LobbyScreenFrame>
  );
};

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
