import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Spinner } from "../../components/Spinner";
import { useHeadToHeadActions, useLobby } from "../../hooks/useHeadToHead";
import { formatDriverName } from "../../utils/formatting";
import { TreeTypeRow } from "../recording/TreeTypeRow";
import { LobbyScreenFrame } from "./LobbyScreenFrame";
import { SearchNotice } from "./SearchNotice";

const LANE_OPTIONS = [
  { value: "left", label: "Left lane" },
  { value: "right", label: "Right lane" },
];

export const HostingView = () => {
  const { options, joinRequest, setHostLane, acceptGuest, declineGuest } = useLobby();
  const { leaveRace } = useHeadToHeadActions();

  const footer = joinRequest ? (
    <>
      <Button label="Accept" onPress={acceptGuest} />
      <Button label="Decline" variant="secondary" onPress={declineGuest} />
    </>
  ) : (
    <Button label="Stop hosting" variant="secondary" onPress={leaveRace} />
  );

  return (
    <LobbyScreenFrame subtitle={`Hosting as ${formatDriverName(options.driver)}`} footer={footer}>
      <SectionHeader title="Opponent">{!joinRequest && <Spinner />}</SectionHeader>
      {joinRequest ? (
        <Notice
          icon="sword-cross"
          color="green"
          title={`${formatDriverName(joinRequest.racer)} wants to race`}
          message={joinRequest.racer.vehicleName}
        />
      ) : (
        <SearchNotice />
      )}
      <SectionHeader title="Your lane" />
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
