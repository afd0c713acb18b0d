import { useLobby } from "../../hooks/useHeadToHead";
import { HostingView } from "./HostingView";
import { JoiningView } from "./JoiningView";
import { LobbyProblemView } from "./LobbyProblemView";
import { RoleView } from "./RoleView";

export const LobbyView = () => {
  const { stateName, options } = useLobby();

  if (stateName === "idle") return <RoleView />;
  if (stateName === "failed") return <LobbyProblemView />;
  return options.isHost ? <HostingView /> : <JoiningView />;
};
