import { useState } from "react";
import { SETTING_LIMIT_TEXT } from "../../../constants/setupFields";
import { listStarterSettings } from "../../../constants/starterSettings";
import { useAppearance } from "../../../contexts/AppearanceContext";
import { useCreateSettings } from "../../../hooks/useVehicles";
import { hasFieldWithLabel } from "../../../services/setups/customSettings";
import { listSetupFields } from "../../../services/setups/setupValues";
import { formatCount } from "../../../utils/formatting";
import { toggleValue } from "../../../utils/selection";
import { AlertText } from "../../AlertText";
import { AppText } from "../../AppText";
import { Button } from "../../Button";
import { Icon } from "../../Icon";
import { ListRow } from "../../ListRow";
import { SheetPage } from "../../SheetModal";
import { SheetSection } from "../../tune/SheetSection";
import { describeDefinition, describeSettingSaveError } from "../../tune/tuneTexts";

/** Offers the starter settings that the vehicle lacks, a new one, and those of its other vehicles. */
export const AddSettingsPage = ({
  sheet: { vehicle, otherVehicles },
  onCreate,
  onAdded,
  onClose,
}) => {
  const { units } = useAppearance();
  const creation = useCreateSettings();
  const [selectedLabels, setSelectedLabels] = useState([]);

  const isMissing = ({ label }) => !hasFieldWithLabel(listSetupFields(vehicle.setup), label);
  const starters = listStarterSettings(units.temperatureScale.label).filter(isMissing);
  const selectedStarters = starters.filter(({ label }) => selectedLabels.includes(label));
  const sources = otherVehicles
    .map(({ id, name, setup }) => ({
      id,
      name,
      definitions: setup.settings.filter((setting) => !setting.isHidden && isMissing(setting)),
    }))
    .filter(({ definitions }) => definitions.length > 0);

  const handleAdd = (definitions) =>
    creation.mutate({ vehicleId: vehicle.id, definitions }, { onSuccess: onAdded });

  const footer = (
    <>
      {creation.isError && (
        <AlertText align="center">{describeSettingSaveError(creation.error)}</AlertText>
      )}
      {starters.length > 0 && (
        <Button
          label={
            selectedStarters.length > 0
              ? `Add ${formatCount(selectedStarters.length, "setting")}`
              : "Pick settings to add"
          }
          isDisabled={selectedStarters.length === 0}
          isBusy={creation.isPending}
          onPress={() => handleAdd(selectedStarters)}
        />
      )}
    </>
  );

  return (
    <SheetPage title="Add settings" footer={footer} isNested onClose={onClose}>
      <SheetSection title="Your own">
        <ListRow
          aria-label="New setting"
          leading={<Icon name="plus" color="blue" />}
          title="New setting"
          subtitle="Any number or short text"
          hasChevron
          onPress={onCreate}
        />
        {sources.map(({ id, name, definitions }) => (
          <ListRow
            key={id}
            aria-label={`Copy from ${name}`}
            leading={<Icon name="content-copy" color="blue" />}
            title={`Copy from ${name}`}
            subtitle={`${formatCount(definitions.length, "setting")}, without values`}
            isDisabled={creation.isPending}
            onPress={() =>
              handleAdd([
                ...selectedStarters.filter(({ label }) => !hasFieldWithLabel(definitions, label)),
                ...definitions,
              ])
            }
          />
        ))}
      </SheetSection>
      {starters.length > 0 && (
        <SheetSection title="Common settings">
          {starters.map((starter) => {
            const isSelected = selectedLabels.includes(starter.label);
            return (
              <ListRow
                key={starter.label}
                role="checkbox"
                aria-label={starter.label}
                aria-checked={isSelected}
                leading={
                  <Icon
                    name={isSelected ? "checkbox-marked-circle" : "checkbox-blank-circle-outline"}
                    color={isSelected ? "blue" : "secondaryText"}
                  />
                }
                title={starter.label}
                subtitle={describeDefinition(starter)}
                onPress={() => setSelectedLabels((labels) => toggleValue(labels, starter.label))}
              />
            );
          })}
        </SheetSection>
      )}
      <AppText variant="caption" color="secondaryText">
        {SETTING_LIMIT_TEXT}
      </AppText>
    </SheetPage>
  );
};
