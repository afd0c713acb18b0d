import { useController, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SETUP_GROUPS } from "../../constants/setupFields";
import { SPACING } from "../../constants/theme";
import { AppText } from "../AppText";
import { Chip } from "../Chip";
import { FormField } from "../FormField";
import { Row } from "../Row";
import { SegmentedControl } from "../SegmentedControl";

const TYPE_OPTIONS = [
  { value: "number", label: "Number" },
  { value: "text", label: "Text" },
];

const GroupChoice = ({ control }) => {
  const { field } = useController({ control, name: "groupKey" });
  return (
    <View style={styles.groups}>
      <AppText variant="detail" weight="medium" color="secondaryText" aria-hidden>
        Group
      </AppText>
      <Row role="radiogroup" aria-label="Group" gap={SPACING.xs} style={styles.chips}>
        {Object.entries(SETUP_GROUPS).map(([groupKey, label]) => {
          const isSelected = groupKey === field.value;
          return (
            <Chip
              key={groupKey}
              role="radio"
              aria-checked={isSelected}
              label={label}
              isActive={isSelected}
              isOnCard
              trailingIcon={isSelected ? "radiobox-marked" : "radiobox-blank"}
              onPress={() => field.onChange(groupKey)}
            />
          );
        })}
      </Row>
    </View>
  );
};

/** The inputs of createSettingSchema. Only a new setting can choose its type. */
export const SettingFields = ({ control, isNew }) => {
  const { field: typeField } = useController({ control, name: "type" });
  const { dirtyFields } = useFormState({ control });

  return (
    <>
      <FormField control={control} name="label" label="Name" placeholder="e.g. Rear shock oil" />
      {isNew && (
        <SegmentedControl
          label="Kind of value"
          options={TYPE_OPTIONS}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      )}
      {typeField.value === "number" && (
        <Row style={styles.numberFields}>
          <FormField
            control={control}
            name="unit"
            label="Unit"
            placeholder="Optional"
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.numberField}
          />
          <FormField
            control={control}
            name="step"
            label="Step"
            inputMode="decimal"
            style={styles.numberField}
          />
        </Row>
      )}
      {!isNew && dirtyFields.unit && (
        <AppText variant="detail" color="orange">
          Saved values take the new unit without being converted.
        </AppText>
      )}
      <GroupChoice control={control} />
    </>
  );
};

const styles = StyleSheet.create({
  groups: { gap: SPACING.xs },
  chips: { flexWrap: "wrap", rowGap: SPACING.xs },
  numberFields: { alignItems: "flex-start" },
  numberField: { flex: 1 },
});
