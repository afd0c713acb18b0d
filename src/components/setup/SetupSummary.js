import { StyleSheet, View } from "react-native";
import { SETUP_FIELDS } from "../../constants/setupFields";
import { SPACING } from "../../constants/theme";
import { formatGearRatio, formatSetupValue } from "../../services/setups/setupValues";
import { AppText } from "../AppText";
import { SetupLine } from "./SetupLine";

/** The filled fields of a setup, as many to a line as fit. */
export const SetupSummary = ({ setup }) => {
  const filledFields = SETUP_FIELDS.filter(({ key }) => setup[key] != null);
  if (filledFields.length === 0) {
    return (
      <AppText variant="detail" color="secondaryText">
        No setup details entered.
      </AppText>
    );
  }

  return (
    <View style={styles.list}>
      {filledFields.map(({ key, label }) => (
        <SetupLine
          key={key}
          fieldKey={key}
          label={label}
          value={formatSetupValue(setup, key)}
          gearRatio={key === "spur" ? formatGearRatio(setup) : null}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl, rowGap: SPACING.xs },
});
