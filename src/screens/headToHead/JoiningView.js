import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { Spinner } from "../../components/Spinner";
import { TextButton } from "../../components/TextButton";
import { useHeadToHeadActions, useLobby } from "../../hooks/useHeadToHead";
import { buildRacer } from "../../services/headToHead/runSummary";
import { LobbyScreenFrame } from "./LobbyScreenFrame";
import { MatchupCard } from "./MatchupCard";
import { SearchStatus } from "./SearchStatus";

const HostRow = ({ host, isInvited, onInvite }) => (
  <ListRow
    leading={<IconTile icon="cellphone" />}
    title={host.name}
    subtitle={isInvited ? "Waiting for them to accept" : "Hosting a race"}
    trailing={
      isInvited ? (
        <Spinner />
      ) : (
        <TextButton label="Race" aria-label={`Race ${host.name}`} onPress={onInvite} />
      )
    }
  />
);

export const JoiningView = () => {
  const { options, hosts, invitedHost, inviteHost } = useLobby();
  const { leaveRace } = useHeadToHeadActions();
  const listedHosts = invitedHost ? [invitedHost] : hosts;

  return (
    <LobbyScreenFrame
      subtitle="Joining"
      footer={<Button label="Cancel" variant="secondary" onPress={leaveRace} />}
    >
      {listedHosts.length === 0 ? (
        <SearchStatus />
      ) : (
        <>
          <SectionHeader title="Nearby phones">{!invitedHost && <Spinner />}</SectionHeader>
          <ListCard>
            {listedHosts.map((host) => (
              <HostRow
                key={host.peerId}
                host={host}
                isInvited={host === invitedHost}
                onInvite={() => inviteHost(host)}
              />
            ))}
          </ListCard>
        </>
      )}
      <MatchupCard localRacer={buildRacer(options)} />
    </LobbyScreenFrame>
  );
};
