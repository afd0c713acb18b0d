import { useState } from "react";
import { StyleSheet } from "react-native";
import { FittedNumber } from "../../components/FittedNumber";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Row";
import { TextField } from "../../components/TextField";
import { Touchable } from "../../components/Touchable";
import { RADII } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { formatDial } from "../../services/dialIn/dialResult";
import { DIAL_STEP_MS } from "../../services/dialIn/dialStatistics";
import { createTint } from "../../utils/colors";

/** A stepper whose value becomes an input on a tap. `dialMs` is null while `text` is no dial. */
export const DialInput = ({ text, dialMs, error, onChangeText }) => {
  const { colors } = useAppearance();
  const [isTyping, setIsTyping] = useState(false);

  if (isTyping || dialMs === null) {
    return (
      <TextField
        label="Your dial, s"
        value={text}
        error={isTyping ? undefined : error}
        placeholder="e.g. 2.10"
        inputMode="decimal"
        autoFocus={isTyping}
        selectTextOnFocus
        onChangeText={onChangeText}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
    );
  }

  const renderStepButton = (icon, label, stepMs) => (
    <IconButton
      icon={icon}
      label={label}
      size={28}
      style={[styles.stepButton, { backgroundColor: createTint(colors.blue) }]}
      onPress={() => onChangeText(formatDial(dialMs + stepMs))}
    />
  );

  return (
    <Row>
      {renderStepButton("minus", "Lower the dial", -DIAL_STEP_MS)}
      <Touchable
        aria-label={`Your dial: ${formatDial(dialMs)} seconds`}
        accessibilityHint="Opens the keyboard"
        aria-live="polite"
        style={styles.value}
        onPress={() => setIsTyping(true)}
      >
        <FittedNumber value={formatDial(dialMs)} size={72} />
      </Touchable>
      {renderStepButton("plus", "Raise the dial", DIAL_STEP_MS)}
    </Row>
  );
};

const styles = StyleSheet.create({
  stepButton: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.button,
  },
  value: { flex: 1, minWidth: 0 },
});
