import { findUnusedText } from "../setups/customSettings";
import { getSetupValue } from "../setups/setupValues";

const formatHeader = ({ label, unit }) => (unit ? `${label} (${unit})` : label);

/**
 * Returns one CSV column for each label and unit among `settings`, which vehicles then share.
 * A header that repeats one of fixedColumns is numbered.
 */
export const listCustomSettingColumns = (settings, fixedColumns) => {
  const usedHeaders = new Set(fixedColumns.map((column) => column.header));
  return [...new Set(settings.map(formatHeader))].map((settingHeader) => {
    const header = findUnusedText(settingHeader, (text) => usedHeaders.has(text));
    usedHeaders.add(header);
    const getValue = ({ setup }) => {
      const setting = setup.settings.find((entry) => formatHeader(entry) === settingHeader);
      return setting && getSetupValue(setup, setting);
    };
    return { header, getValue };
  });
};
