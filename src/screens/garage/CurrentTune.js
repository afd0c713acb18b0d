import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { TuneSheetModal } from "../../components/connected/setup/TuneSheetModal";
import { ListCard } from "../../components/ListCard";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { SectionHeader } from "../../components/SectionHeader";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../constants/theme";
import { listTuneLines } from "./tuneLines";

const TuneLine = ({ label, text }) => (
  <Row accessible aria-label={`${label}: ${text}`} isSpread style={styles.line}>
    <AppText variant="detail" color="secondaryText" style={styles.text}>
      {label}
    </AppText>
    <AppText variant="label" style={styles.text}>
      {text}
    </AppText>
  </Row>
);

/** The vehicle's current setup and its notes. */
export const CurrentTune = ({ vehicle }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lines = listTuneLines(vehicle.setup);

  return (
    <>
      <SectionHeader title="Current tune">
        <TextButton
          label="Change"
          aria-label="Change setup"
          variant="detail"
          onPress={() => setIsSheetOpen(true)}
        />
      </SectionHeader>
      {lines.length > 0 ? (
        <ListCard>
          {lines.map(({ key, ...line }) => (
            <TuneLine key={key} {...line} />
          ))}
        </ListCard>
      ) : (
        <Notice
          icon="tune-variant"
          color="orange"
          title="No tune entered yet"
          message="Tap Change to enter the gearing, and to add what else you tune, like launch power or slipper."
        />
      )}
      {vehicle.notes && <Notice icon="note-text-outline" title="Notes" message={vehicle.notes} />}
      {isSheetOpen && (
        <TuneSheetModal vehicleId={vehicle.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.md },
  text: { flexShrink: 1 },
});
