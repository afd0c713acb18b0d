import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { useServices } from "../contexts/ServicesContext";
import { isLoggerSetUp } from "../services/logger/setupChecklist";
import { getActiveDriver } from "../services/storage/driverRepository";
import { listVehicles } from "../services/storage/vehicleRepository";
import { selectPreferences } from "../store/preferencesSlice";

/** A repeated run waits in preflight for a remembered logger, as after a battery swap. */
const isLoggerGateOpen = ({ loggerService, store }, isRepeat) => {
  const loggerState = loggerService.getState();
  const isReconnecting =
    loggerState.logger === null && selectPreferences(store.getState()).rememberedLoggerId !== null;
  return isLoggerSetUp(loggerState) || (isRepeat && isReconnecting);
};

const findNextRouteName = async (services, { mode, isRepeat }) => {
  const { entitlementService, database } = services;
  if (!entitlementService.isEntitled()) return "Paywall";
  if ((await database.read(getActiveDriver)) === null) return "DriverEditor";
  if ((await database.read(listVehicles)).length === 0) return "VehicleEditor";
  if (!isLoggerGateOpen(services, isRepeat)) return "LoggerSetup";
  return mode === "h2h" ? "HeadToHead" : "Preflight";
};

/**
 * Leads through the gates before a run: entitlement, driver, vehicle, logger, preflight. Each gate's
 * screen receives the route parameter `runRequest`: { mode, isRepeat }.
 */
export const useRunGates = () => {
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

  /** Leaves a screen whose job is done: to the next gate, or back if it was opened on its own. */
  const leaveGate = () =>
    params?.runRequest ? replaceWithRun(params.runRequest) : navigation.goBack();

  return { openRun, replaceWithRun, leaveGate };
};
