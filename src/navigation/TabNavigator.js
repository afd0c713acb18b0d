import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { FloatingBar } from "../components/FloatingBar";
import { TAB_ROLE } from "../components/Touchable";
import { ROUTES } from "../constants/routes";
import { DriverScreen } from "../screens/driver/DriverScreen";
import { HistoryScreen } from "../screens/history/HistoryScreen";
import { RaceScreen } from "../screens/race/RaceScreen";
import { GarageNavigator } from "./GarageNavigator";

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  [ROUTES.race]: "flag-checkered",
  [ROUTES.history]: "history",
  [ROUTES.garage]: "garage-variant",
  [ROUTES.driver]: "racing-helmet",
};

/** A screen that shows its own action bar hides this one with the option `isTabBarHidden`. */
const TabBar = ({ state, descriptors, navigation }) => {
  const focusedRoute = state.routes[state.index];

  const handleTabPress = (route) => {
    // A nested stack listens for this event to return to its first screen.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (route !== focusedRoute) navigation.navigate(route.name);
  };

  if (descriptors[focusedRoute.key].options.isTabBarHidden) return null;

  const items = state.routes.map((route) => ({
    role: TAB_ROLE,
    "aria-label": TAB_ROLE === "tab" ? route.name : `${route.name}, tab`,
    "aria-selected": route === focusedRoute,
    icon: TAB_ICONS[route.name],
    label: route.name,
    color: route === focusedRoute ? "blue" : "secondaryText",
    onPress: () => handleTabPress(route),
  }));
  return <FloatingBar role="tablist" items={items} />;
};

export const TabNavigator = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    <Tab.Screen name={ROUTES.race} component={RaceScreen} />
    <Tab.Screen name={ROUTES.history} component={HistoryScreen} />
    <Tab.Screen name={ROUTES.garage} component={GarageNavigator} />
    <Tab.Screen name={ROUTES.driver} component={DriverScreen} />
  </Tab.Navigator>
);
