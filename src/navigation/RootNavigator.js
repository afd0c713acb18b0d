import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ROUTES } from "../constants/routes";
import { useAppearance } from "../contexts/AppearanceContext";
import { useRunAnnouncements } from "../hooks/useAnnouncements";
import { AboutScreen } from "../screens/about/AboutScreen";
import { AccountScreen } from "../screens/account/AccountScreen";
import { SignInCodeScreen } from "../screens/account/SignInCodeScreen";
import { BackupScreen } from "../screens/backup/BackupScreen";
import { ExportScreen } from "../screens/backup/ExportScreen";
import { DialInScreen } from "../screens/dialIn/DialInScreen";
import { DriverEditorScreen } from "../screens/driver/DriverEditorScreen";
import { DriverProfileScreen } from "../screens/driver/DriverProfileScreen";
import { VehicleEditorScreen } from "../screens/garage/VehicleEditorScreen";
import { HandsFreeScreen } from "../screens/handsFree/HandsFreeScreen";
import { HeadToHeadScreen } from "../screens/headToHead/HeadToHeadScreen";
import { ComparePickerScreen } from "../screens/history/ComparePickerScreen";
import { CompareScreen } from "../screens/history/CompareScreen";
import { CalibrationScreen } from "../screens/logger/CalibrationScreen";
import { LoggerSetupScreen } from "../screens/logger/LoggerSetupScreen";
import { ImportLogScreen } from "../screens/logImport/ImportLogScreen";
import { PreflightScreen } from "../screens/recording/PreflightScreen";
import { RecordingScreen } from "../screens/recording/RecordingScreen";
import { ShareScreen } from "../screens/share/ShareScreen";
import { PaywallScreen } from "../screens/subscription/PaywallScreen";
import { SubscriptionScreen } from "../screens/subscription/SubscriptionScreen";
import { TimeslipScreen } from "../screens/timeslip/TimeslipScreen";
import { TutorialScreen } from "../screens/tutorial/TutorialScreen";
import { STACK_OPTIONS } from "./stackOptions";
import { TabNavigator } from "./TabNavigator";
import { useInitialNavigationState } from "./useInitialNavigationState";

const Stack = createNativeStackNavigator();

const NO_SWIPE_OPTIONS = { gestureEnabled: false };
const FULL_SCREEN_OPTIONS = { ...NO_SWIPE_OPTIONS, animation: "fade" };

export const RootNavigator = () => {
  const { colors, scheme } = useAppearance();
  const initialState = useInitialNavigationState();
  useRunAnnouncements();

  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        <Stack.Screen
          name={ROUTES.tutorial}
          component={TutorialScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen name={ROUTES.paywall} component={PaywallScreen} />
        <Stack.Screen name={ROUTES.loggerSetup} component={LoggerSetupScreen} />
        <Stack.Screen name={ROUTES.calibration} component={CalibrationScreen} />
        <Stack.Screen name={ROUTES.dialIn} component={DialInScreen} />
        <Stack.Screen name={ROUTES.preflight} component={PreflightScreen} />
        <Stack.Screen
          name={ROUTES.recording}
          component={RecordingScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name={ROUTES.handsFree}
          component={HandsFreeScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen
          name={ROUTES.headToHead}
          component={HeadToHeadScreen}
          options={NO_SWIPE_OPTIONS}
        />
        <Stack.Screen name={ROUTES.timeslip} component={TimeslipScreen} />
        <Stack.Screen name={ROUTES.compare} component={CompareScreen} />
        <Stack.Screen name={ROUTES.comparePicker} component={ComparePickerScreen} />
        <Stack.Screen name={ROUTES.share} component={ShareScreen} />
        <Stack.Screen name={ROUTES.vehicleEditor} component={VehicleEditorScreen} />
        <Stack.Screen name={ROUTES.driverEditor} component={DriverEditorScreen} />
        <Stack.Screen name={ROUTES.driverProfile} component={DriverProfileScreen} />
        <Stack.Screen name={ROUTES.subscription} component={SubscriptionScreen} />
        <Stack.Screen name={ROUTES.account} component={AccountScreen} />
        <Stack.Screen name={ROUTES.signInCode} component={SignInCodeScreen} />
        <Stack.Screen name={ROUTES.export} component={ExportScreen} />
        <Stack.Screen name={ROUTES.backup} component={BackupScreen} />
        <Stack.Screen name={ROUTES.importLog} component={ImportLogScreen} />
        <Stack.Screen name={ROUTES.about} component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
