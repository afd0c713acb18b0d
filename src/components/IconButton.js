import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export const IconButton = ({ icon, label, color = "blue", size = 24, ...props }) => (
  <Touchable aria-label={label} style={styles.button} {...props}>
    <Icon name={icon} color={color} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
