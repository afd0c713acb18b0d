import { StyleSheet, TextInput, View } from "react-native";
import { FONT_FAMILIES, RADII, SPACING, TEXT_VARIANTS } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { AlertText } from "./AlertText";
import { AppText } from "./AppText";

/** A labelled input with its error. Other props go to TextInput. */
export const TextField = ({ label, error, style, ...props }) => {
  const { colors, fontScale, scheme } = useAppearance();
  const inputStyle = {
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: error ? colors.red : colors.inputBorder,
    fontSize: TEXT_VARIANTS.body.size * Math.min(fontScale, TEXT_VARIANTS.body.maxScale),
  };

  return (
    <View style={[styles.field, style]}>
      <AppText variant="detail" weight="medium" color="secondaryText" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondaryText}
        style={[styles.input, props.multiline && styles.multiline, inputStyle]}
        {...props}
      />
      {error ? <AlertText>{error}</AlertText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, minWidth: 0 },
  input: {
    minHeight: 48,
    borderWidth: 1,
    borderRadius: RADII.chip,
    padding: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
});
