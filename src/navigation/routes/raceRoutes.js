import { AboutScreen } from "../../screens/about/AboutScreen";
import { CalibrationScreen } from "../../screens/logger/CalibrationScreen";
import { LoggerSetupScreen } from "../../screens/logger/LoggerSetupScreen";
import { PreflightScreen } from "../../screens/recording/PreflightScreen";
import { RecordingScreen } from "../../screens/recording/RecordingScreen";
import { TimeslipScreen } from "../../screens/timeslip/TimeslipScreen";
import { TutorialScreen } from "../../screens/tutorial/TutorialScreen";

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
  {
    name: "Tutorial",
    component: TutorialScreen,
    options: { gestureEnabled: false, animation: "fade" },
  },
  { name: "About", component: AboutScreen },
];
