import { useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { FONT_FAMILIES, MIN_TOUCH_SIZE, RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import {
  formatCompactValue,
  formatFieldValue,
  UNSET_TEXT,
} from "../../services/setups/setupValues";
import { getSteppedText } from "../../services/setups/tuneDraft";
import { createTint } from "../../utils/colors";
import { AlertText } from "../AlertText";
import { FittedNumber } from "../FittedNumber";
import { IconButton } from "../IconButton";
import { ListRow } from "../ListRow";
import { Row } from "../Row";
import { Touchable } from "../Touchable";

const VALUE_WIDTH = 76;
const VALUE_FONT_SIZE = 18;

/** The decimal pad of iOS has no minus sign, and a weight may be typed with its unit. */
const KEYBOARD_TYPES = {
  teeth: "number-pad",
  grams: "numbers-and-punctuation",
  number: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
};

const StepButton = ({ field, value, direction, onChangeText }) => {
  const { colors } = useAppearance();
  const steppedText = getSteppedText(field, value, direction);
  const isDisabled = steppedText === null;
  return (
    <IconButton
      icon={direction > 0 ? "plus" : "minus"}
      label={`${direction > 0 ? "Increase" : "Decrease"} ${field.label.toLowerCase()}`}
      color={isDisabled ? "inputBorder" : "blue"}
      isDisabled={isDisabled}
      style={[
        styles.stepButton,
        { backgroundColor: isDisabled ? colors.control : createTint(colors.blue) },
      ]}
      onPress={() => onChangeText(steppedText)}
    />
  );
};

const ValueInput = ({ field, error, ...props }) => {
  const { colors, scheme } = useAppearance();
  return (
    <TextInput
      aria-label={field.label}
      autoFocus
      selectTextOnFocus
      autoCapitalize="none"
      autoCorrect={false}
      allowFontScaling={false}
      keyboardType={KEYBOARD_TYPES[field.type]}
      keyboardAppearance={scheme}
      returnKeyType="done"
      style={[
        styles.value,
        styles.input,
        { color: colors.text, borderColor: error ? colors.red : colors.blue },
      ]}
      {...props}
    />
  );
};

const ValueButton = ({ field, state: { text, value, error, isChanged }, onPress }) => {
  const valueColor = isChanged ? "orange" : "text";
  const display = error
    ? { value: text, color: "red" }
    : value === null
      ? { value: "Set", color: "blue" }
      : { value: formatCompactValue(field, value), color: valueColor };
  return (
    <Touchable
      aria-label={`${field.label}: ${error ? text : formatFieldValue(field, value, UNSET_TEXT)}`}
      accessibilityHint="Opens the keyboard"
      aria-live="polite"
      style={styles.value}
      onPress={onPress}
    >
      <FittedNumber {...display} size={VALUE_FONT_SIZE} />
    </Touchable>
  );
};

/**
 * A stepper whose value becomes an input on a tap. `state` is a readDraftField result. Its error
 * waits until typing ends, unless isErrorForced.
 */
export const NumberSettingRow = ({ field, state, subtitle, isErrorForced, onChangeText }) => {
  const [isTyping, setIsTyping] = useState(false);
  const error = isTyping && !isErrorForced ? null : state.error;
  const stepProps = { field, value: state.value, onChangeText };

  const stepper = (
    <Row gap={SPACING.xs} style={styles.stepper}>
      <StepButton {...stepProps} direction={-1} />
      {isTyping ? (
        <ValueInput
          field={field}
          value={state.text}
          error={error}
          onChangeText={onChangeText}
          onBlur={() => setIsTyping(false)}
        />
      ) : (
        <ValueButton field={field} state={state} onPress={() => setIsTyping(true)} />
      )}
      <StepButton {...stepProps} direction={1} />
    </Row>
  );

  return (
    <View>
      <ListRow title={field.label} subtitle={subtitle} trailing={stepper} />
      {error && <AlertText style={styles.error}>{error}</AlertText>}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { marginLeft: "auto" },
  stepButton: {
    width: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.chip,
  },
  value: { width: VALUE_WIDTH, height: MIN_TOUCH_SIZE, justifyContent: "center" },
  input: {
    padding: 0,
    borderWidth: 1.5,
    borderRadius: RADII.chip,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: VALUE_FONT_SIZE,
    textAlign: "center",
  },
  error: { paddingBottom: SPACING.sm },
});
