import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export const TextButton = ({
  label,
  color = "blue",
  variant = "label",
  maxScale,
  style,
  ...props
}) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <AppText
      variant={variant}
      maxScale={maxScale}
      weight="semibold"
      color={props.isDisabled ? "secondaryText" : color}
      align="center"
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({ button: { justifyContent: "center" } });
