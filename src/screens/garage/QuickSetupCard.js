import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { SetupSummary } from "../../components/SetupSummary";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../constants/theme";
import { QuickSetupModal } from "./QuickSetupModal";

/** The vehicle's current setup, without its notes, and a sheet to change it between passes. */
export const QuickSetupCard = ({ vehicle }) => {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText role="heading" variant="label">
          Current setup
        </AppText>
        <TextButton
          label="Change"
          aria-label="Change setup"
          variant="detail"
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <SetupSummary setup={{ ...vehicle.setup, notes: null }} />
      {isEditing && <QuickSetupModal vehicle={vehicle} onClose={() => setIsEditing(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs, gap: 0 } });
