import { format } from "date-fns/format";
import { StyleSheet } from "react-native";
import { AppText } from "../AppText";

/** The note that version 1 stored with a snapshot. It is dated, because later runs can share it. */
export const SnapshotNote = ({ setup }) => {
  if (!setup.notes) return null;
  return (
    <AppText variant="detail" color="secondaryText" style={styles.note}>
      Note of {format(setup.createdAt, "MMM d, yyyy")}: {setup.notes}
    </AppText>
  );
};

const styles = StyleSheet.create({ note: { width: "100%" } });
