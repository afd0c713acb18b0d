import { ActivityIndicator } from "react-native";
import { useAppearance } from "../contexts/AppearanceContext";

export const Spinner = ({ color = "secondaryText", size = "small" }) => {
  const { colors } = useAppearance();
  return <ActivityIndicator color={colors[color]} size={size} aria-label="Working" />;
};
