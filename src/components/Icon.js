import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useAppearance } from "../contexts/AppearanceContext";

/** Decorative: the surrounding control or text carries the accessible name. */
export const Icon = ({ name, color = "text", size = 22 }) => {
  const { colors } = useAppearance();
  return <MaterialCommunityIcons name={name} color={colors[color]} size={size} aria-hidden />;
};
