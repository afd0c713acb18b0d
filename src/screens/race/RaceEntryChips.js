import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { OptionsModal } from "../../components/OptionsModal";
import { Row } from "../../components/Row";
import { ROUTES } from "../../constants/routes";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { useActivateDriver } from "../../hooks/useDrivers";
import { usePreferences } from "../../hooks/usePreferences";
import { useRaceEntry } from "../../hooks/useRaceEntry";
import { formatGearing } from "../../services/setups/setupValues";
import { formatDriverName, joinDetails } from "../../utils/formatting";

const EntryChip = ({ title, icon, addLabel, options, value, onChange, onAdd }) => {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  const handleAdd = () => {
    setIsChoosing(false);
    onAdd();
  };

  if (!selectedOption)
    return (
      <Chip
        icon={icon}
        label={title}
        aria-label={addLabel}
        trailingIcon="plus"
        onPress={handleAdd}
      />
    );

  return (
    <>
      <Chip
        icon={icon}
        label={selectedOption.label}
        aria-label={`${title}: ${selectedOption.label}`}
        onPress={() => setIsChoosing(true)}
      />
      <OptionsModal
        isVisible={isChoosing}
        title={title}
        options={options}
        value={value}
        footer={<Button label={addLabel} icon="plus" variant="secondary" onPress={handleAdd} />}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
};

/** Selects the driver and the vehicle of the next run. */
export const RaceEntryChips = () => {
  const navigation = useNavigation();
  const { isLoaded, drivers, vehicles, driver, vehicle } = useRaceEntry();
  const { setPreferences } = usePreferences();
  const activation = useActivateDriver();

  if (!isLoaded) return <View style={{ height: MIN_TOUCH_SIZE }} />;
  return (
    <Row gap={SPACING.sm} style={styles.chips}>
      <EntryChip
        title="Driver"
        icon="racing-helmet"
        addLabel="Add driver"
        options={drivers.map((option) => ({ value: option.id, label: formatDriverName(option) }))}
        value={driver?.id}
        onChange={activation.mutate}
        onAdd={() => navigation.navigate(ROUTES.driverEditor, { shouldActivate: true })}
      />
      <EntryChip
        title="Vehicle"
        icon="car-sports"
        addLabel="Add vehicle"
        options={vehicles.map((option) => ({
          value: option.id,
          label: option.name,
          description: joinDetails(option.class, formatGearing(option.setup)),
        }))}
        value={vehicle?.id}
        onChange={(selectedVehicleId) => setPreferences({ selectedVehicleId })}
        onAdd={() => navigation.navigate(ROUTES.vehicleEditor)}
      />
    </Row>
  );
};

// On one line, a long name would shrink the other chip in proportion, down to a single letter.
const styles = StyleSheet.create({ chips: { flexWrap: "wrap", rowGap: SPACING.sm } });
