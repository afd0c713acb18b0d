import { useNavigation } from "@react-navigation/native";

/** Returns openTab(name), which closes every screen above the tabs and shows that tab. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return (name) => navigation.navigate("Tabs", { screen: name }, { pop: true });
};
