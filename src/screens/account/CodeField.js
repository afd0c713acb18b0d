import { useController } from "react-hook-form";
import { StyleSheet, TextInput } from "react-native";
import { AlertText } from "../../components/AlertText";
import { AppText } from "../../components/AppText";
import { FONT_FAMILIES, RADII, SPACING } from "../../constants/theme";
import { useAppearance } from "../../contexts/AppearanceContext";
import { CODE_LENGTH } from "../../services/account/accountRules.mjs";

const LABEL = `${CODE_LENGTH}-digit code`;

/** The form's `code` field. Calls onComplete when typing, pasting or autofill completes a code. */
export const CodeField = ({ control, onComplete }) => {
  const { colors, scheme } = useAppearance();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "code" });

  // maxLength would truncate a pasted "123 456" before its space is removed.
  const handleChangeText = (text) => {
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== value) onComplete();
  };

  return (
    <>
      <AppText variant="detail" weight="medium" color="secondaryText" aria-hidden>
        {LABEL}
      </AppText>
      <TextInput
        ref={ref}
        aria-label={LABEL}
        value={value}
        placeholder={"–".repeat(CODE_LENGTH)}
        placeholderTextColor={colors.inputBorder}
        autoFocus
        selectTextOnFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        allowFontScaling={false}
        keyboardAppearance={scheme}
        style={[
          styles.input,
          { color: colors.text, borderColor: error ? colors.red : colors.inputBorder },
        ]}
        onChangeText={handleChangeText}
      />
      {error && <AlertText>{error.message}</AlertText>}
    </>
  );
};

const styles = StyleSheet.create({
  input: {
    borderWidth: 1,
    borderRadius: RADII.chip,
    padding: SPACING.md,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 36,
    fontVariant: ["tabular-nums"],
    letterSpacing: SPACING.sm,
    textAlign: "center",
  },
});
