import { listStarterSettings } from "../../src/constants/starterSettings";
import { applySetupChanges } from "../../src/services/setups/setupValues";
import { createCustomSettings } from "../../src/services/storage/customSettingRepository";
import { createVehicle, updateVehicle } from "../../src/services/storage/vehicleRepository";

/** settingValues maps the label of a custom setting to its value. */
const applySettingValues = (setup, settings, settingValues) =>
  applySetupChanges(
    setup,
    settings
      .filter(({ label }) => label in settingValues)
      .map((field) => ({ field, value: settingValues[field.label] })),
  );

export const createDemoVehicle = async (transaction, { values, settingValues = {} }) => {
  const { id, setup } = await createVehicle(transaction, values);
  const definitions = listStarterSettings("°F").filter(({ label }) => label in settingValues);
  const settings = await createCustomSettings(transaction, { vehicleId: id, definitions });
  return updateVehicle(transaction, { id, ...applySettingValues(setup, settings, settingValues) });
};

export const changeDemoSetup = (transaction, { id, setup }, { setupValues, settingValues = {} }) =>
  updateVehicle(transaction, {
    id,
    ...applySettingValues(setup, setup.settings, settingValues),
    ...setupValues,
  });
