import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { ListCard } from "./ListCard";
import { ListRow } from "./ListRow";
import { SheetModal } from "./SheetModal";

/** A single choice from `options`: { value, label, description }. Choosing also closes the sheet. */
export const OptionsModal = ({ options, value, onChange, onClose, ...props }) => {
  const handleSelect = (option) => {
    onClose();
    onChange(option.value);
  };

  return (
    <SheetModal onClose={onClose} {...props}>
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
            onPress={() => handleSelect(option)}
          />
        ))}
      </ListCard>
    </SheetModal>
  );
};

const styles = StyleSheet.create({ list: { paddingHorizontal: 0 } });
