import { CalibrationScreen } from "../../screens/logger/CalibrationScreen";
import { LoggerSetupScreen } from "../../screens/logger/LoggerSetupScreen";
import { PreflightScreen } from "../../screens/recording/PreflightScreen";
import { RecordingScreen } from "../../screens/recording/RecordingScreen";
import { TimeslipScreen } from "../../screens/timeslip/TimeslipScreen";

export const RACE_ROUTES = [
  { name: "LoggerSetup", component: LoggerSetupScreen },
  { name: "Calibration", component: CalibrationScreen },
  { name: "Preflight", component: PreflightScreen },
  {
    name: "Recording",
    component: RecordingScreen,
    options: { gestureEnabled: false, animation: "fade" },
  },
  { name: "Timeslip", component: TimeslipScreen },
];
