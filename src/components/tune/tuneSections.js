import { SETUP_GROUPS } from "../../constants/setupFields";
import { listSetupFields } from "../../services/setups/setupValues";

/**
 * Returns { title, fields } for each non-empty section of the tune sheet. A visible field appears once:
 * among those just added, the recently changed, or in its group.
 */
export const listTuneSections = ({ setup, recentChanges, addedKeys }) => {
  const visibleFields = listSetupFields(setup).filter((field) => !field.isHidden);
  const addedFields = visibleFields.filter(({ key }) => addedKeys.includes(key));
  const recentFields = recentChanges
    .map(({ field }) => field)
    .filter(({ key }) => !addedKeys.includes(key));
  const leadingKeys = [...addedFields, ...recentFields].map(({ key }) => key);
  const otherFields = visibleFields.filter(({ key }) => !leadingKeys.includes(key));

  return [
    { title: "Just added", fields: addedFields },
    { title: "Changed lately", fields: recentFields },
    ...Object.entries(SETUP_GROUPS).map(([groupKey, title]) => ({
      title,
      fields: otherFields.filter((field) => field.groupKey === groupKey),
    })),
  ].filter(({ fields }) => fields.length > 0);
};
