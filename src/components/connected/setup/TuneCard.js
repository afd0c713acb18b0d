import { useState } from "react";
import { useTuneSheet } from "../../../hooks/useVehicles";
import {
  formatGearing,
  formatSetupValue,
  getSetupValue,
} from "../../../services/setups/setupValues";
import { joinDetails } from "../../../utils/formatting";
import { AppText } from "../../AppText";
import { Icon } from "../../Icon";
import { ListCard } from "../../ListCard";
import { ListRow } from "../../ListRow";
import { TuneSheetModal } from "./TuneSheetModal";

const MAX_SUMMARY_FIELD_COUNT = 2;

/** Returns "23/84 · Launch power 34%": the gearing and the most recently changed other values. */
const summarizeTune = ({ vehicle: { setup }, recentChanges }) => {
  const gearing = formatGearing(setup);
  const fieldTexts = recentChanges
    .map(({ field }) => field)
    .filter((field) => getSetupValue(setup, field) !== null && !(gearing && field.type === "teeth"))
    .slice(0, MAX_SUMMARY_FIELD_COUNT)
    .map((field) => `${field.label} ${formatSetupValue(setup, field)}`);
  return joinDetails(gearing, ...fieldTexts) || "Gearing, ESC, chassis and tires";
};

/** One row that summarizes the vehicle's current setup and opens the tune sheet. */
export const TuneCard = ({ vehicleId }) => {
  const { data: sheet } = useTuneSheet(vehicleId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = sheet && summarizeTune(sheet);

  return (
    <>
      <ListCard>
        <ListRow
          aria-label="Change setup"
          accessibilityHint={summary}
          leading={<Icon name="tune-variant" color="orange" />}
          title="Tune"
          subtitle={summary}
          trailing={
            <AppText variant="detail" weight="semibold" color="blue">
              Change
            </AppText>
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <TuneSheetModal vehicleId={vehicleId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
