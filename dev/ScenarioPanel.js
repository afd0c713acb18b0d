import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../src/components/AppText";
import { Icon } from "../src/components/Icon";
import { SheetModal } from "../src/components/SheetModal";
import { Touchable } from "../src/components/Touchable";
import { RADII, SPACING } from "../src/constants/theme";
import { useAppearance } from "../src/contexts/AppearanceContext";
import { joinDetails } from "../src/utils/formatting";
import { HardwareCheckSection } from "./hardwareCheck/HardwareCheckSection";

/** A strip above the app, clear of its controls, that opens the list of scenarios. */
export const ScenarioPanel = ({ context, sections }) => {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState(null);

  const handleRunScenario = async (label, runScenario) => {
    setIsOpen(false);
    setStatus(`${label}…`);
    try {
      await runScenario(context);
      setStatus(`${label} ✓`);
    } catch (error) {
      setStatus(error.message);
    }
  };

  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      <Touchable
        aria-label="Scenarios"
        isDisabled={!context}
        style={styles.strip}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="flask-outline" color="secondaryText" size={14} />
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {joinDetails("Scenarios", status)}
        </AppText>
      </Touchable>
      <SheetModal isVisible={isOpen} title="Scenarios" onClose={() => setIsOpen(false)}>
        {Object.entries(sections).map(([title, scenarios]) => (
          <Fragment key={title}>
            <AppText variant="label" color="secondaryText">
              {title}
            </AppText>
            <View style={styles.scenarios}>
              {Object.entries(scenarios).map(([label, runScenario]) => (
                <Touchable
                  key={label}
                  style={[styles.scenario, { backgroundColor: colors.control }]}
                  onPress={() => handleRunScenario(label, runScenario)}
                >
                  <AppText variant="detail">{label}</AppText>
                </Touchable>
              ))}
            </View>
          </Fragment>
        ))}
        {context && <HardwareCheckSection hardwareCheck={context.hardwareCheck} />}
      </SheetModal>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  scenarios: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  scenario: { justifyContent: "center", borderRadius: RADII.chip, paddingHorizontal: SPACING.md },
});
