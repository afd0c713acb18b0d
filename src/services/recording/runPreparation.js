import { RUN_MODES } from "../../constants/runs";
import { selectDialMs, updatePreferences } from "../../store/preferencesSlice";
import { CodedError } from "../../utils/CodedError";
import { reportFailure } from "../crashReports/errorReporting";
import { isLoggerSetUp } from "../logger/setupChecklist";
import { activateDriver } from "../storage/driverRepository";
import { createArmedRun } from "./runLifecycle";

/** The steps between Start and the command that starts onboard recording. */
export const createRunPreparation = ({
  loggerService,
  loggerMemoryService,
  preflightService,
  entitlementService,
  database,
  store,
  crashReporter,
}) => {
  const assertPrerequisites = () => {
    if (!entitlementService.isEntitled())
      throw new CodedError("notEntitled", "Recording requires an active entitlement");
    if (!isLoggerSetUp(loggerService.getState()))
      throw new CodedError("loggerDisconnected", "Recording requires a configured logger");
    if (!preflightService.getState().isPassing)
      throw new CodedError("preflightFailed", "Recording requires all preflight checks to pass");
  };

  /** Completes earlier runs, then commits the new one and resolves to it. */
  const prepareRun = async ({ mode, driverId, vehicleId, treeType, h2hSessionId }) => {
    const loggerId = loggerService.getUsableLoggerId();
    await loggerMemoryService.prepareForRun();
    return database.write((transaction) =>
      createArmedRun(transaction, {
        mode,
        driverId,
        vehicleId,
        h2hSessionId,
        loggerId,
        treeType: RUN_MODES[mode].hasTree ? treeType : null,
        dialMs: RUN_MODES[mode].hasDial ? selectDialMs(store.getState(), vehicleId) : null,
        armedAt: loggerService.liveFeed.getLoggerTime(),
      }),
    );
  };

  /** Makes an armed run's driver and vehicle the selected ones. */
  const selectEntry = ({ driverId, vehicleId }) => {
    store.dispatch(updatePreferences({ selectedVehicleId: vehicleId }));
    database
      .write((transaction) => activateDriver(transaction, driverId))
      .catch((error) => reportFailure(crashReporter, "save", error));
  };

  return { assertPrerequisites, prepareRun, selectEntry };
};
