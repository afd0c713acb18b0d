import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { MessageState } from "../../components/MessageState";
import { Notice } from "../../components/Notice";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useHeadToHeadActions } from "../../hooks/useHeadToHead";
import { useRaceEntry } from "../../hooks/useRaceEntry";
import { formatDriverName, joinDetails } from "../../utils/formatting";
import { LobbyScreenFrame } from "./LobbyScreenFrame";

const ROLES = [
  { isHost: true, title: "Host", subtitle: "Pick the lanes and the tree", icon: "access-point" },
  { isHost: false, title: "Join", subtitle: "Find a phone that is hosting", icon: "magnify" },
];

export const RoleView = () => {
  const { driver, vehicle } = useRaceEntry();
  const { findOpponent } = useHeadToHeadActions();
  const { icon, color, description } = RUN_MODES.h2h;
  const hasEntry = Boolean(driver && vehicle);

  return (
    <LobbyScreenFrame subtitle={hasEntry && joinDetails(formatDriverName(driver), vehicle.name)}>
      <MessageState icon={icon} color={color} title={description} />
      {ROLES.map((role) => (
        <Card
          key={role.title}
          aria-label={role.title}
          accessibilityHint={role.subtitle}
          isDisabled={!hasEntry}
          style={{ paddingVertical: SPACING.xs }}
          onPress={() => findOpponent({ isHost: role.isHost })}
        >
          <ListRow
            leading={<IconTile icon={role.icon} />}
            title={role.title}
            subtitle={role.subtitle}
            hasChevron
          />
        </Card>
      ))}
      <Notice
        icon="information"
        color="secondaryText"
        title="iPhone with iPhone, Android with Android"
        message="Each racer needs a logger and a subscription. Keep Wi-Fi and Bluetooth on; no signal is needed."
      />
    </LobbyScreenFrame>
  );
};
