import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import {
  formatGearRatio,
  formatSetupValue,
  getSetupValue,
  listSetupFields,
} from "../../services/setups/setupValues";
import { AppText } from "../AppText";
import { SetupLine } from "./SetupLine";
import { SnapshotNote } from "./SnapshotNote";

/** The filled fields of a past setup, hidden ones included, as many to a line as fit. */
export const SetupSummary = ({ setup }) => {
  const filledFields = listSetupFields(setup).filter(
    (field) => getSetupValue(setup, field) !== null,
  );

  return (
    <View style={styles.list}>
      {filledFields.length === 0 && (
        <AppText variant="detail" color="secondaryText">
          {setup.isUnknown ? "The setup is unknown." : "No setup details entered."}
        </AppText>
      )}
      {filledFields.map((field) => (
        <SetupLine
          key={field.key}
          label={field.label}
          value={formatSetupValue(setup, field)}
          gearRatio={field.key === "spur" ? formatGearRatio(setup) : null}
        />
      ))}
      <SnapshotNote setup={setup} />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl, rowGap: SPACING.xs },
});
