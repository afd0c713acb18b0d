import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { ListCard } from "./ListCard";
import { ListRow } from "./ListRow";

/** A single choice inside a sheet. `options` holds { value, label, description }. */
export const OptionList = ({ options, value, onChange }) => (
  <ListCard style={styles.list}>
    {options.map((option) => (
      <ListRow
        key={String(option.value)}
        role="radio"
        aria-label={option.label}
        accessibilityHint={option.description}
        aria-checked={option.value === value}
        title={option.label}
        subtitle={option.description}
        trailing={option.value === value && <Icon name="check" color="blue" />}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ListCard>
);

const styles = StyleSheet.create({ list: { paddingHorizontal: 0 } });
