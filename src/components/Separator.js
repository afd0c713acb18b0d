import { View } from "react-native";
import { useAppearance } from "../contexts/AppearanceContext";

export const Separator = () => {
  const { colors } = useAppearance();
  return <View style={{ height: 1, backgroundColor: colors.separator }} />;
};
