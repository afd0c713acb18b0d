import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../../constants/theme";
import { AppText } from "../../AppText";
import { Card } from "../../Card";
import { Row } from "../../Row";
import { SetupSummary } from "../../setup/SetupSummary";
import { TextButton } from "../../TextButton";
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
      <SetupSummary setup={vehicle.setup} />
      {isEditing && <QuickSetupModal vehicle={vehicle} onClose={() => setIsEditing(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs, gap: 0 } });
