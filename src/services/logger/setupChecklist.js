const AIRBORNE_DYNAMIC_MODELS = [6, 7, 8];
/** The airborne model with the highest acceleration limit. */
const AIRBORNE_4G_DYNAMIC_MODEL = 8;

export const isAirborne = ({ dynamicModel }) => AIRBORNE_DYNAMIC_MODELS.includes(dynamicModel);

/** Keyed by the logger record's field that stores the racer's tick. */
export const CHECKLIST_ITEMS = {
  airborneConfirmed: {
    gnssChanges: { dynamicModel: AIRBORNE_4G_DYNAMIC_MODEL },
    isApplied: isAirborne,
  },
  speed3dOffConfirmed: {
    gnssChanges: { isSpeed3dEnabled: false },
    isApplied: (gnssConfig) => !gnssConfig.isSpeed3dEnabled,
  },
  recordingConfirmed: { gnssChanges: {}, isApplied: () => true },
};

/** A tick does not count while the logger reports a contrary setting. */
export const isItemComplete = ({ logger, gnssConfig }, itemKey) =>
  logger[itemKey] && (gnssConfig === null || CHECKLIST_ITEMS[itemKey].isApplied(gnssConfig));

/** Whether the logger service's state allows a run to be armed. */
export const isLoggerSetUp = (state) =>
  state.logger !== null &&
  !state.isLocked &&
  Object.keys(CHECKLIST_ITEMS).every((itemKey) => isItemComplete(state, itemKey));
