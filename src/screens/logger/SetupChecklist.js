import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { SectionHeader } from "../../components/SectionHeader";
import { useConfirmChecklistItems } from "../../hooks/useLogger";
import {
  CHECKLIST_ITEMS,
  isAirborne,
  isItemComplete,
  isLoggerSetUp,
} from "../../services/logger/setupChecklist";

const AUTOMOTIVE_DYNAMIC_MODEL = 4;

const describeDynamicModel = (gnssConfig) => {
  if (isAirborne(gnssConfig)) return "Airborne";
  return gnssConfig.dynamicModel === AUTOMOTIVE_DYNAMIC_MODEL ? "Automotive" : "Not Airborne";
};

const ITEM_TEXTS = {
  airborneConfirmed: {
    title: "Set dynamic model to Airborne",
    subtitle: "Keeps up with a hard launch.",
    describeSetting: ({ gnssConfig }) => gnssConfig && describeDynamicModel(gnssConfig),
  },
  speed3dOffConfirmed: {
    title: "Turn 3D Speed off",
    subtitle: "Measures speed along the ground.",
    describeSetting: ({ gnssConfig }) => gnssConfig && (gnssConfig.isSpeed3dEnabled ? "On" : "Off"),
  },
  recordingConfirmed: {
    title: "Enable onboard recording",
    subtitle: "Keeps the pass when out of range.",
    describeSetting: ({ memoryStatus }) => `${100 - memoryStatus.usedPercent}% memory free`,
  },
};

const ChecklistItem = ({ itemKey, loggerState, onPress }) => {
  const { title, subtitle, describeSetting } = ITEM_TEXTS[itemKey];
  const { gnssConfig } = loggerState;
  const isComplete = isItemComplete(loggerState, itemKey);
  const isContradicted = gnssConfig !== null && !CHECKLIST_ITEMS[itemKey].isApplied(gnssConfig);
  const setting = describeSetting(loggerState);

  return (
    <ListRow
      role="checkbox"
      aria-checked={isComplete}
      leading={
        <Icon
          name={isComplete ? "check-circle" : "circle-outline"}
          color={isComplete ? "green" : "secondaryText"}
          size={26}
        />
      }
      title={title}
      subtitle={subtitle}
      onPress={onPress}
    >
      <AppText variant="detail" color={isContradicted ? "orange" : "secondaryText"}>
        {setting
          ? `Logger reports: ${setting}`
          : "This firmware can't report it. Set it in the RaceBox app, then tick it here."}
      </AppText>
    </ListRow>
  );
};

export const SetupChecklist = ({ loggerState }) => {
  const confirmation = useConfirmChecklistItems();
  const itemKeys = Object.keys(CHECKLIST_ITEMS);

  return (
    <>
      <SectionHeader title="Set it up for RC" />
      <ListCard>
        {itemKeys.map((itemKey) => (
          <ChecklistItem
            key={itemKey}
            itemKey={itemKey}
            loggerState={loggerState}
            onPress={() => confirmation.mutate([itemKey])}
          />
        ))}
      </ListCard>
      {confirmation.isError && (
        <Notice
          icon="alert-circle"
          color="red"
          title="The logger didn't take the settings"
          message="Move closer and try again."
        />
      )}
      {loggerState.gnssConfig && !isLoggerSetUp(loggerState) && (
        <Button
          label="Apply these settings for me"
          icon="auto-fix"
          variant="secondary"
          isBusy={confirmation.isPending}
          onPress={() => confirmation.mutate(itemKeys)}
        />
      )}
    </>
  );
};
