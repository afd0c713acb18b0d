import { Platform } from "react-native";
import { Button } from "../../components/Button";
import { useLobby } from "../../hooks/useHeadToHead";
import { useLinking } from "../../hooks/useLinking";
import { LobbyStatus } from "./LobbyStatus";

/** Says what the opponent must do, and after a while what else to check. */
export const SearchStatus = () => {
  const { options, isSearchEmpty } = useLobby();
  const { openSettings } = useLinking();
  const instruction = options.rematch
    ? `Ask ${options.rematch.name} to tap Run again.`
    : `Ask your opponent to open Head-to-Head and tap ${options.isHost ? "Join" : "Host"}.`;

  if (!isSearchEmpty) {
    return (
      <LobbyStatus
        icon="cellphone-wireless"
        title={options.isHost ? "Waiting for an opponent" : "Looking for a host"}
        message={instruction}
        isBusy
      />
    );
  }

  // iOS reports no error for a denied Local Network permission; the search only finds nobody.
  const isIos = Platform.OS === "ios";
  const requirement = isIos
    ? "Both iPhones need Wi-Fi on, and Local Network allowed for Slipline."
    : "Both phones need Wi-Fi and Bluetooth on.";
  return (
    <LobbyStatus
      icon="magnify-close"
      color="orange"
      title="Nobody nearby yet"
      message={`${instruction} ${requirement}`}
      isBusy
    >
      {isIos && <Button label="Open Settings" variant="secondary" onPress={openSettings} />}
    </LobbyStatus>
  );
};
