import { Button } from "../../components/Button";
import { MessageState } from "../../components/MessageState";
import { useLinking } from "../../hooks/useLinking";

const SCAN_PROBLEMS = {
  bluetoothOff: {
    icon: "bluetooth-off",
    title: "Bluetooth is off",
    message: "Switch Bluetooth on and the search starts by itself.",
  },
  bluetoothDenied: {
    icon: "shield-lock",
    title: "Slipline needs Bluetooth",
    message:
      "It talks to your logger over Bluetooth. Allow it in Settings. Your phone's location is never used: position comes from the logger.",
    hasSettingsButton: true,
  },
  bluetoothUnsupported: {
    icon: "bluetooth-off",
    title: "No Bluetooth LE on this phone",
    message: "Recording needs it. History, compare and backup still work.",
  },
  locationOff: {
    icon: "map-marker-off",
    title: "Switch Location on",
    message: "This version of Android only searches for Bluetooth devices while Location is on.",
  },
  scanFailed: {
    icon: "bluetooth-settings",
    title: "The search didn't start",
    message: "Wait half a minute, then search again.",
  },
};

export const ScanProblem = ({ errorCode, onRetry }) => {
  const { openSettings } = useLinking();
  const { hasSettingsButton, ...problem } = SCAN_PROBLEMS[errorCode] ?? SCAN_PROBLEMS.scanFailed;
  return (
    <MessageState color="orange" {...problem}>
      {hasSettingsButton && <Button label="Open Settings" onPress={openSettings} />}
      <Button label="Search again" variant="secondary" onPress={onRetry} />
    </MessageState>
  );
};
