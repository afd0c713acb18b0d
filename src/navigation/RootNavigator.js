import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAppearance } from "../contexts/AppearanceContext";
import { GARAGE_ROUTES } from "./routes/garageRoutes";
import { RACE_ROUTES } from "./routes/raceRoutes";
import { SUBSCRIPTION_ROUTES } from "./routes/subscriptionRoutes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

const ROUTES = [...RACE_ROUTES, ...GARAGE_ROUTES, ...SUBSCRIPTION_ROUTES];

export const RootNavigator = () => {
  const { colors, scheme } = useAppearance();
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
