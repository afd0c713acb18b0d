import { Button } from "../../components/Button";
import { MessageState } from "../../components/MessageState";
import { TextButton } from "../../components/TextButton";
import { useHeadToHeadActions } from "../../hooks/useHeadToHead";
import { useLinking } from "../../hooks/useLinking";
import { LobbyScreenFrame } from "./LobbyScreenFrame";

/** Why there is no race. Try again opens the lobby with `retryOptions`. */
export const ProblemView = ({ retryOptions, hasSettingsButton = false, ...messageProps }) => {
  const { findOpponent, leaveRace } = useHeadToHeadActions();
  const { openSettings } = useLinking();

  const handleRetry = () => findOpponent(retryOptions);

  const footer = hasSettingsButton ? (
    <>
      <Button label="Open Settings" onPress={openSettings} />
      <TextButton label="Try again" onPress={handleRetry} />
    </>
  ) : (
    <>
      <Button label="Try again" onPress={handleRetry} />
      <TextButton label="Back to the lobby" onPress={leaveRace} />
    </>
  );

  return (
    <LobbyScreenFrame footer={footer}>
      <MessageState color="orange" {...messageProps} />
    </LobbyScreenFrame>
  );
};
