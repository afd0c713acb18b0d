import { StyleSheet } from "react-native";
import { Pill } from "../../components/Pill";
import { Touchable } from "../../components/Touchable";
import { LOGGER_STATUSES } from "../../constants/loggerStatuses";
import { useLoggerStatus, usePreflight } from "../../hooks/useLogger";
import { joinDetails } from "../../utils/formatting";

const describeLogger = ({ status, isCalibrated, satelliteCount }) => {
  const { icon, color, label } = LOGGER_STATUSES[status];
  if (status !== "connected") return { icon, color, label };

  const satellites = satelliteCount !== null && `${satelliteCount} sats`;
  return isCalibrated
    ? { icon: "satellite-variant", color: "green", label: joinDetails("Calibrated", satellites) }
    : { icon, color, label: joinDetails(label, satellites) };
};

export const LoggerPill = ({ onPress }) => {
  const status = useLoggerStatus();
  const isCalibrated = usePreflight(({ isPassing }) => isPassing);
  const satelliteCount = usePreflight(
    ({ checks }) => checks.find(({ id }) => id === "satellites").value,
  );

  const pill = describeLogger({ status, isCalibrated, satelliteCount });
  return (
    <Touchable aria-label={`Logger: ${pill.label}`} style={styles.button} onPress={onPress}>
      <Pill {...pill} />
    </Touchable>
  );
};

const styles = StyleSheet.create({ button: { justifyContent: "center" } });
