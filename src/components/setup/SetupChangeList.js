import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { formatGearRatio, listSetupChanges } from "../../services/setups/setupValues";
import { SetupLine } from "./SetupLine";

/** One "old → new" line for each changed field. The last changed gear also shows the new ratio. */
export const SetupChangeList = ({ previousSetup, currentSetup }) => {
  const changes = listSetupChanges(previousSetup, currentSetup);
  if (changes.length === 0) return null;

  const lastGearChange = changes.findLast(({ key }) => key === "pinion" || key === "spur");
  return (
    <View style={styles.list}>
      {changes.map((change) => (
        <SetupLine
          key={change.key}
          label={change.label}
          value={change.valuesText}
          spokenValue={`from ${change.previousText} to ${change.currentText}`}
          gearRatio={change === lastGearChange ? formatGearRatio(currentSetup) : null}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ list: { gap: SPACING.xs } });
