import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { ROUTES } from "../constants/routes";
import { RUN_MODES } from "../constants/runs";
import { useServices } from "../contexts/ServicesContext";
import { deriveLoggerStatus } from "../services/logger/loggerStatus";
import { getActiveDriver } from "../services/storage/driverRepository";
import { listVehicles } from "../services/storage/vehicleRepository";

/** A repeated run waits in preflight for a remembered logger, as after a battery swap. */
const isLoggerAvailable = ({ loggerService }, isRepeat) => {
  const status = deriveLoggerStatus(loggerService.getState());
  return status === "connected" || (isRepeat && !["notPaired", "needsSetup"].includes(status));
};

const findNextRouteName = async (services, { mode, isRepeat }) => {
  const { entitlementService, database } = services;
  if (!entitlementService.isEntitled()) return ROUTES.paywall;
  if ((await database.read(getActiveDriver)) === null) return ROUTES.driverEditor;
  if ((await database.read(listVehicles)).length === 0) return ROUTES.vehicleEditor;
  if (!isLoggerAvailable(services, isRepeat)) return ROUTES.loggerSetup;
  return RUN_MODES[mode].hasOpponent ? ROUTES.headToHead : ROUTES.preflight;
};

/**
 * Navigates to the first unmet prerequisite of a run: entitlement, driver, vehicle, logger, preflight.
 * Each screen receives the route parameter `runRequest`: { mode }, and for Run again also
 * { isRepeat, driverId, vehicleId, h2hSessionId }.
 */
export const useRunPrerequisites = () => {
  const services = useServices();
  const navigation = useNavigation();
  const { params } = useRoute();

  const openRun = async (runRequest) =>
    navigation.navigate(await findNextRouteName(services, runRequest), { runRequest });

  const replaceWithRun = async (runRequest) => {
    const routeName = await findNextRouteName(services, runRequest);
    // After Back or a double tap, the action would replace another screen.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.replace(routeName, { runRequest }));
  };

  /** Opens the next prerequisite's screen, or goes back when the route has no runRequest. */
  const completePrerequisite = () =>
    params?.runRequest ? replaceWithRun(params.runRequest) : navigation.goBack();

  return { openRun, replaceWithRun, completePrerequisite };
};
