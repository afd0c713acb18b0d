import { StyleSheet } from "react-native";
import { Pill } from "../../components/Pill";
import { Touchable } from "../../components/Touchable";
import { useLoggerState, usePreflight } from "../../hooks/useLogger";
import { joinDetails } from "../../utils/formatting";

const describeLogger = ({ isConnected, isCalibrated, satelliteCount }) => {
  const satellites = satelliteCount !== null && `${satelliteCount} sats`;
  if (!isConnected) return { icon: "bluetooth-off", color: "secondaryText", label: "Disconnected" };
  if (!isCalibrated)
    return {
      icon: "bluetooth-connect",
      color: "blue",
      label: joinDetails("Connected", satellites),
    };
  return {
    icon: "satellite-variant",
    color: "green",
    label: joinDetails("Calibrated", satellites),
  };
};

export const LoggerPill = ({ onPress }) => {
  const isConnected = useLoggerState(({ logger }) => logger !== null);
  const isCalibrated = usePreflight(({ isPassing }) => isPassing);
  const satelliteCount = usePreflight(
    ({ checks }) => checks.find(({ id }) => id === "satellites").value,
  );

  const pill = describeLogger({ isConnected, isCalibrated, satelliteCount });
  return (
    <Touchable aria-label={`Logger: ${pill.label}`} style={styles.button} onPress={onPress}>
      <Pill {...pill} />
    </Touchable>
  );
};

const styles = StyleSheet.create({ button: { justifyContent: "center" } });
