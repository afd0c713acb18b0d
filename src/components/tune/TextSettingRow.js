import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { AppText } from "../AppText";
import { ListRow } from "../ListRow";
import { TextField } from "../TextField";

/** A short text that becomes an input on a tap. `state` is a readDraftField result. */
export const TextSettingRow = ({ field, state, subtitle, onChangeText }) => {
  const [isTyping, setIsTyping] = useState(false);

  if (isTyping || state.error) {
    return (
      <TextField
        label={field.label}
        value={state.text}
        error={state.error}
        placeholder={field.placeholder}
        autoFocus={isTyping}
        autoCorrect={false}
        returnKeyType="done"
        style={styles.input}
        onChangeText={onChangeText}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
    );
  }

  const valueText = state.value ?? "Not set";
  return (
    <ListRow
      aria-label={`${field.label}: ${valueText}`}
      accessibilityHint="Opens the keyboard"
      title={field.label}
      hasChevron
      onPress={() => setIsTyping(true)}
    >
      <AppText variant="detail" color={state.isChanged ? "orange" : "secondaryText"}>
        {valueText}
      </AppText>
      {subtitle ? (
        <AppText variant="detail" color="secondaryText">
          {subtitle}
        </AppText>
      ) : null}
    </ListRow>
  );
};

const styles = StyleSheet.create({ input: { paddingVertical: SPACING.sm } });
