import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { readToothCount } from "../../services/setups/vehicleSchema";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { Row } from "../Row";
import { TextField } from "../TextField";

const STEPS = [
  { icon: "minus", verb: "Decrease", increment: -1 },
  { icon: "plus", verb: "Increase", increment: 1 },
];
/** Gives an empty caption the height of the field's label, which aligns the buttons with the input. */
const NO_BREAK_SPACE = "\u00A0";

/** A tooth count that is typed, or stepped one tooth at a time. */
export const GearField = ({ control, name, label }) => {
  const { colors } = useAppearance();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name });
  const toothCount = readToothCount(value);
  const savedText = formState.defaultValues[name];

  return (
    <Row gap={SPACING.sm} style={styles.row}>
      <TextField
        ref={ref}
        label={label}
        value={value}
        error={fieldState.error?.message}
        placeholder="Teeth"
        inputMode="numeric"
        selectTextOnFocus
        style={styles.input}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      <View style={styles.stepper}>
        <AppText variant="detail" color="secondaryText" align="right" numberOfLines={1} aria-hidden>
          {fieldState.isDirty && savedText ? `was ${savedText}` : NO_BREAK_SPACE}
        </AppText>
        <Row gap={SPACING.sm}>
          {STEPS.map(({ icon, verb, increment }) => {
            const nextText = String(toothCount + increment);
            const isDisabled = toothCount === null || readToothCount(nextText) === null;
            return (
              <IconButton
                key={icon}
                icon={icon}
                label={`${verb} ${label.toLowerCase()}`}
                color={isDisabled ? "inputBorder" : "blue"}
                isDisabled={isDisabled}
                style={[styles.button, { backgroundColor: colors.control }]}
                onPress={() => onChange(nextText)}
              />
            );
          })}
        </Row>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  input: { flex: 1 },
  stepper: { gap: SPACING.xs },
  button: {
    width: 56,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.chip,
  },
});
