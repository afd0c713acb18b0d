import { AppText } from "../../AppText";
import { ListRow } from "../../ListRow";
import { SheetPage } from "../../SheetModal";
import { SheetSection } from "../../tune/SheetSection";
import { describeDefinition } from "../../tune/tuneTexts";

/** The vehicle's own settings, hidden ones included. */
export const SettingListPage = ({ sheet, onEdit, onClose }) => {
  const { settings } = sheet.vehicle.setup;
  const sections = [
    { title: "On the tune sheet", settings: settings.filter(({ isHidden }) => !isHidden) },
    { title: "Hidden", settings: settings.filter(({ isHidden }) => isHidden) },
  ].filter((section) => section.settings.length > 0);

  return (
    <SheetPage title="Your settings" isNested onClose={onClose}>
      <AppText variant="detail" color="secondaryText">
        Renaming or hiding a setting keeps its values on every pass.
      </AppText>
      {sections.map((section) => (
        <SheetSection key={section.title} title={section.title}>
          {section.settings.map((setting) => (
            <ListRow
              key={setting.key}
              aria-label={`Edit ${setting.label}`}
              title={setting.label}
              subtitle={describeDefinition(setting)}
              hasChevron
              onPress={() => onEdit(setting)}
            />
          ))}
        </SheetSection>
      ))}
    </SheetPage>
  );
};
