import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { OptionsModal } from "../../components/OptionsModal";
import { RUN_MODES } from "../../constants/runs";
import { SPACING } from "../../constants/theme";
import { useFilterChoices } from "../../hooks/useHistory";
import { useNow } from "../../hooks/useNow";
import { formatTrackName } from "../../services/tracks/trackTexts";
import { formatDate, formatDriverName, joinDetails } from "../../utils/formatting";

const MODE_OPTIONS = Object.entries(RUN_MODES).map(([value, { label }]) => ({ value, label }));

const buildOption = (record, label) => ({
  value: record.id,
  label,
  description: joinDetails(record.class, record.deletedAt !== null && "Deleted"),
});

const ActiveChip = ({ label, style, onClear }) => (
  <View style={style}>
    <Chip isActive label={label} aria-label={`Clear filter: ${label}`} onPress={onClear} />
  </View>
);

const FilterChip = ({
  title,
  allLabel,
  chipLabel = allLabel,
  options,
  isLoaded,
  value,
  onChange,
}) => {
  const [isChoosing, setIsChoosing] = useState(false);

  if (value) {
    const fallbackLabel = isLoaded ? "Deleted" : title;
    const label = options.find((option) => option.value === value)?.label ?? fallbackLabel;
    return <ActiveChip label={label} style={styles.nameChip} onClear={() => onChange(undefined)} />;
  }

  return (
    <View>
      <Chip label={chipLabel} onPress={() => setIsChoosing(true)} />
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

/** The chips of a HistoryFilters object. */
export const HistoryFilters = ({ filters, onChange }) => {
  const { data: { drivers = [], vehicles = [], tracks = [] } = {}, isSuccess } = useFilterChoices();
  const nowMs = useNow();

  const bindFilter = (name) => ({
    isLoaded: isSuccess,
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });

  return (
    <View>
      {/* The key scrolls the row back to the date chip after a jump. */}
      <ScrollView
        key={filters.untilDayAt}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {filters.untilDayAt && (
          <ActiveChip
            label={`Up to ${formatDate(filters.untilDayAt, nowMs)}`}
            onClear={() => onChange({ ...filters, untilDayAt: undefined })}
          />
        )}
        <FilterChip
          title="Mode"
          allLabel="All modes"
          options={MODE_OPTIONS}
          {...bindFilter("mode")}
        />
        <FilterChip
          title="Driver"
          allLabel="All drivers"
          chipLabel="Drivers"
          options={drivers.map((driver) => buildOption(driver, formatDriverName(driver)))}
          {...bindFilter("driverId")}
        />
        <FilterChip
          title="Vehicle"
          allLabel="All vehicles"
          chipLabel="Vehicles"
          options={vehicles.map((vehicle) => buildOption(vehicle, vehicle.name))}
          {...bindFilter("vehicleId")}
        />
        <FilterChip
          title="Track"
          allLabel="All tracks"
          chipLabel="Tracks"
          options={tracks.map((track) => ({ value: track.id, label: formatTrackName(track) }))}
          {...bindFilter("trackId")}
        />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  nameChip: { maxWidth: 180 },
});
