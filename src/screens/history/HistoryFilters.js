import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { OptionsModal } from "../../components/OptionsModal";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useFilterChoices } from "../../hooks/useHistory";
import { formatDriverName, joinDetails } from "../../utils/formatting";

const MODE_OPTIONS = Object.entries(RUN_MODES).map(([value, { label }]) => ({ value, label }));

const buildOption = (record, label) => ({
  value: record.id,
  label,
  description: joinDetails(record.class, record.deletedAt !== null && "Deleted"),
});

const FilterChip = ({ title, allLabel, options, isLoaded, value, onChange }) => {
  const [isChoosing, setIsChoosing] = useState(false);

  if (value) {
    const fallbackLabel = isLoaded ? "Deleted" : title;
    const label = options.find((option) => option.value === value)?.label ?? fallbackLabel;
    return (
      <View style={styles.activeChip}>
        <Chip
          isActive
          label={label}
          aria-label={`Clear filter: ${label}`}
          onPress={() => onChange(undefined)}
        />
      </View>
    );
  }

  return (
    <View>
      <Chip label={allLabel} onPress={() => setIsChoosing(true)} />
      <OptionsModal
        isVisible={isChoosing}
        title={title}
        options={[{ value: undefined, label: allLabel }, ...options]}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
};

/** `filters` holds mode, driverId and vehicleId, each undefined while it is not applied. */
export const HistoryFilters = ({ filters, onChange }) => {
  const { data: { drivers = [], vehicles = [] } = {}, isSuccess } = useFilterChoices();

  const bindFilter = (name) => ({
    isLoaded: isSuccess,
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          title="Mode"
          allLabel="All modes"
          options={MODE_OPTIONS}
          {...bindFilter("mode")}
        />
        <FilterChip
          title="Driver"
          allLabel="All drivers"
          options={drivers.map((driver) => buildOption(driver, formatDriverName(driver)))}
          {...bindFilter("driverId")}
        />
        <FilterChip
          title="Vehicle"
          allLabel="All vehicles"
          options={vehicles.map((vehicle) => buildOption(vehicle, vehicle.name))}
          {...bindFilter("vehicleId")}
        />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  activeChip: { maxWidth: 180 },
});
