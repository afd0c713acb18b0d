import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { LoadingState } from "../../components/LoadingState";
import { Row } from "../../components/Row";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useHeadToHeadActions } from "../../hooks/useHeadToHead";
import { useRequestedEntry } from "../../hooks/useRaceEntry";
import { buildRacer } from "../../services/headToHead/runSummary";
import { LobbyScreenFrame } from "./LobbyScreenFrame";
import { MatchupCard } from "./MatchupCard";

const STEPS = [
  {
    icon: "cellphone-wireless",
    color: "blue",
    title: "One hosts, the other joins",
    subtitle:
      "iPhone with iPhone, Android with Android. Keep Wi-Fi and Bluetooth on; no signal is needed.",
  },
  {
    icon: "traffic-light",
    color: "green",
    title: "Stage both cars",
    subtitle:
      "The host picks the lanes and the tree. Each racer needs a logger and a subscription.",
  },
  {
    icon: "flag-checkered",
    color: "red",
    title: "First to 132 ft wins",
    subtitle: "Both phones keep the same timeslip.",
  },
];

export const RoleView = () => {
  const { driver, vehicle } = useRequestedEntry();
  const { findOpponent } = useHeadToHeadActions();

  if (!driver || !vehicle) {
    return (
      <LobbyScreenFrame>
        <LoadingState />
      </LobbyScreenFrame>
    );
  }

  return (
    <LobbyScreenFrame subtitle={RUN_MODES.h2h.description}>
      <MatchupCard localRacer={buildRacer({ driver, vehicle })} />
      <Row isSpread gap={SPACING.md}>
        <Button
          label="Join"
          icon="magnify"
          variant="secondary"
          isLarge
          style={styles.role}
          onPress={() => findOpponent({ isHost: false })}
        />
        <Button
          label="Host"
          icon="access-point"
          isLarge
          style={styles.role}
          onPress={() => findOpponent({ isHost: true })}
        />
      </Row>
      <ListCard>
        {STEPS.map(({ icon, color, ...texts }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} color={color} />} {...texts} />
        ))}
      </ListCard>
    </LobbyScreenFrame>
  );
};

const styles = StyleSheet.create({ role: { flexGrow: 1 } });
