import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/useNow";
import { formatDate } from "../../utils/formatting";
import { AppText } from "../AppText";

/** The note that version 1 stored with a snapshot. It is dated, because later runs can share it. */
export const SnapshotNote = ({ setup }) => {
  const nowMs = useNow();
  if (!setup.notes) return null;
  return (
    <AppText variant="detail" color="secondaryText" style={styles.note}>
      Note of {formatDate(setup.createdAt, nowMs)}: {setup.notes}
    </AppText>
  );
};

const styles = StyleSheet.create({ note: { width: "100%" } });
