import {
  formatGearing,
  formatGearRatio,
  formatSetupValue,
  getSetupValue,
  listSetupFields,
} from "../../services/setups/setupValues";

/** Returns { key, label, text } for each visible field with a value. Two known gears share a line. */
export const listTuneLines = (setup) => {
  const gearing = formatGearing(setup);
  return listSetupFields(setup)
    .filter((field) => !field.isHidden && getSetupValue(setup, field) !== null)
    .filter(({ key }) => !(gearing && key === "spur"))
    .map((field) =>
      gearing && field.key === "pinion"
        ? {
            key: field.key,
            label: "Gearing",
            text: `${gearing} · ratio\u00A0${formatGearRatio(setup)}`,
          }
        : { key: field.key, label: field.label, text: formatSetupValue(setup, field) },
    );
};
