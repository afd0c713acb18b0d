import { useNavigation } from "@react-navigation/native";
import { ROUTES } from "../constants/routes";

/** Returns openTab(name), which closes every screen above the tabs and shows that tab. */
export const useOpenTab = () => {
  const navigation = useNavigation();
  return (name) => navigation.navigate(ROUTES.tabs, { screen: name }, { pop: true });
};
