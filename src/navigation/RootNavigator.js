import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAppearance } from "../contexts/AppearanceContext";
import { useRunAnnouncements } from "../hooks/useAnnouncements";
import { ACCOUNT_ROUTES } from "./routes/accountRoutes";
import { DATA_ROUTES } from "./routes/dataRoutes";
import { GARAGE_ROUTES } from "./routes/garageRoutes";
import { HEAD_TO_HEAD_ROUTES } from "./routes/headToHeadRoutes";
import { HISTORY_ROUTES } from "./routes/historyRoutes";
import { IMPORT_ROUTES } from "./routes/importRoutes";
import { RACE_ROUTES } from "./routes/raceRoutes";
import { SUBSCRIPTION_ROUTES } from "./routes/subscriptionRoutes";
import { STACK_OPTIONS } from "./stackOptions";
import { TabNavigator } from "./TabNavigator";
import { useInitialNavigationState } from "./useInitialNavigationState";

const Stack = createNativeStackNavigator();

const ROUTES = [
  ...RACE_ROUTES,
  ...HEAD_TO_HEAD_ROUTES,
  ...HISTORY_ROUTES,
  ...GARAGE_ROUTES,
  ...DATA_ROUTES,
  ...IMPORT_ROUTES,
  ...SUBSCRIPTION_ROUTES,
  ...ACCOUNT_ROUTES,
];

export const RootNavigator = () => {
  const { colors, scheme } = useAppearance();
  const initialState = useInitialNavigationState();
  useRunAnnouncements();

  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
