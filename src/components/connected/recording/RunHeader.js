import { StyleSheet, View } from "react-native";
import { RUN_MODES } from "../../../constants/runs";
import { useRaceEntry } from "../../../hooks/useRaceEntry";
import { joinDetails } from "../../../utils/formatting";
import { AppText } from "../../AppText";
import { Pill } from "../../Pill";
import { Row } from "../../Row";

const EntryLine = ({ text }) => (
  <AppText variant="detail" color="secondaryText" align="right" numberOfLines={1} maxScale={1.1}>
    {text}
  </AppText>
);

/** A pill, with the props in `pill`, beside the run's mode, driver and vehicle. */
export const RunHeader = ({ pill, run }) => {
  const { driver, vehicle } = useRaceEntry(run);
  return (
    <Row style={styles.header}>
      <Pill {...pill} />
      <View style={styles.entry}>
        <EntryLine text={joinDetails(RUN_MODES[run.mode].label, driver?.name)} />
        <EntryLine text={vehicle?.name} />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({ header: { minHeight: 44 }, entry: { flex: 1, minWidth: 0 } });
