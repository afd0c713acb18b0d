import { SETUP_FIELDS } from "../../constants/setupFields";
import { formatGearRatio, getSetupValue, isNumericField } from "../../services/setups/setupValues";
import { readDraftField } from "../../services/setups/tuneDraft";
import { NumberSettingRow } from "./NumberSettingRow";
import { SheetSection } from "./SheetSection";
import { TextSettingRow } from "./TextSettingRow";
import { listTuneSections } from "./tuneSections";
import { describeFieldHistory, describeUnit } from "./tuneTexts";

const GEAR_FIELDS = SETUP_FIELDS.filter(({ type }) => type === "teeth");

/** The previous value is the saved one during an edit, and otherwise the one before the last change. */
const describeHistory = ({ recentChanges, bestSetup }, field, state) => {
  const recentChange = recentChanges.find((change) => change.field.key === field.key);
  if (!recentChange && !state.isChanged) return "";
  return describeFieldHistory(field, {
    previousValue: state.isChanged ? state.savedValue : recentChange.previousValue,
    bestValue: bestSetup && getSetupValue(bestSetup, field),
  });
};

/**
 * The editable rows of `setup`. `draft` starts as {}, and onChangeDraft is its state setter.
 * recentChanges and bestSetup are those of a TuneSheet.
 */
export const TuneRows = ({
  setup,
  draft,
  recentChanges = [],
  bestSetup = null,
  addedKeys = [],
  isErrorForced = false,
  onChangeDraft,
}) => {
  const gearRatio = formatGearRatio(
    Object.fromEntries(
      GEAR_FIELDS.map((field) => [field.key, readDraftField(draft, setup, field).value]),
    ),
  );

  const renderRow = (field) => {
    const state = readDraftField(draft, setup, field);
    const ratioText = field.type === "teeth" && gearRatio && `Ratio\u00A0${gearRatio}`;
    const SettingRow = isNumericField(field) ? NumberSettingRow : TextSettingRow;
    return (
      <SettingRow
        key={field.key}
        field={field}
        state={state}
        subtitle={
          [describeHistory({ recentChanges, bestSetup }, field, state), ratioText]
            .filter(Boolean)
            .join("\n") || describeUnit(field)
        }
        isErrorForced={isErrorForced}
        onChangeText={(text) => onChangeDraft((current) => ({ ...current, [field.key]: text }))}
      />
    );
  };

  return listTuneSections({ setup, recentChanges, addedKeys }).map(({ title, fields }) => (
    <SheetSection key={title} title={title}>
      {fields.map(renderRow)}
    </SheetSection>
  ));
};
