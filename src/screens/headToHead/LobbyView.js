import { useLobby } from "../../hooks/useHeadToHead";
import { HostingView } from "./HostingView";
import { JoiningView } from "./JoiningView";
import { LobbyProblemView } from "./LobbyProblemView";
import { RoleView } from "./RoleView";

export const LobbyView = () => {
  const { name, options } = useLobby();

  if (name === "idle") return <RoleView />;
  if (name === "failed") return <LobbyProblemView />;
  return options.isHost ? <HostingView /> : <JoiningView />;
};
