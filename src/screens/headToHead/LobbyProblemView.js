import { useLobby } from "../../hooks/useHeadToHead";
import { ProblemView } from "./ProblemView";

const PROBLEMS_BY_CODE = {
  nearbyDenied: {
    icon: "shield-lock",
    title: "Slipline needs to see nearby phones",
    message:
      "Allow Nearby devices in Settings. Android 12 and older also need Location for this, though your position is never used.",
    hasSettingsButton: true,
  },
  nearbyUnsupported: {
    icon: "cellphone-off",
    title: "This phone can't link to others",
    message: "Head-to-Head needs Google Play services. Every other mode still works.",
  },
  searchFailed: {
    icon: "access-point-off",
    title: "The search didn't start",
    message: "Switch Wi-Fi and Bluetooth on, then try again.",
  },
  searchTimeout: {
    icon: "magnify-close",
    title: "The search has stopped",
    message: "It ends after five minutes, to save the battery.",
  },
  declined: {
    icon: "account-cancel",
    title: "The host declined",
    message: "Check that you picked the right phone.",
  },
  invitationTimeout: {
    icon: "timer-sand-complete",
    title: "The invitation timed out",
    message: "Ask the host to tap Accept when your name appears.",
  },
  connectionFailed: {
    icon: "link-variant-off",
    title: "The phones didn't link",
    message: "The host may have left or be racing someone else. Stand closer and try again.",
  },
  versionMismatch: {
    icon: "update",
    title: "Different versions of Slipline",
    message: "Update Slipline on both phones to race each other.",
  },
};

export const LobbyProblemView = () => {
  const { errorCode, options } = useLobby();
  return <ProblemView {...PROBLEMS_BY_CODE[errorCode]} retryOptions={options} />;
};
