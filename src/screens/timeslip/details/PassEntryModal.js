import { useState } from "react";
import { AppText } from "../../../components/AppText";
import { FormSheetModal } from "../../../components/FormSheetModal";
import { OptionList } from "../../../components/OptionList";
import { QueryState } from "../../../components/QueryState";
import { useCorrectRunEntry } from "../../../hooks/useCorrections";
import { useDrivers } from "../../../hooks/useDrivers";
import { useVehicles } from "../../../hooks/useVehicles";
import { formatDriverName } from "../../../utils/formatting";

/** `recorded` is the run's own driver or vehicle, which stays a choice after its deletion. */
const RecordChoice = ({ title, query, recorded, formatLabel, value, onChange }) => (
  <>
    <AppText role="heading" variant="detail" weight="medium" color="secondaryText">
      {title}
    </AppText>
    <QueryState query={query}>
      {(records) => (
        <OptionList
          options={(recorded.deletedAt === null ? records : [recorded, ...records]).map(
            (record) => ({
              value: record.id,
              label: formatLabel(record),
            }),
          )}
          value={value}
          onChange={onChange}
        />
      )}
    </QueryState>
  </>
);

export const PassEntryModal = ({ run, onClose }) => {
  const driversQuery = useDrivers();
  const vehiclesQuery = useVehicles();
  const correction = useCorrectRunEntry();
  const [driverId, setDriverId] = useState(run.driverId);
  const [vehicleId, setVehicleId] = useState(run.vehicleId);

  const handleSave = () =>
    correction.mutate({ runId: run.id, driverId, vehicleId }, { onSuccess: onClose });

  return (
    <FormSheetModal
      title="Who made this pass?"
      saveLabel="Save"
      mutation={correction}
      isDirty={driverId !== run.driverId || vehicleId !== run.vehicleId}
      onSave={handleSave}
      onClose={onClose}
    >
      <RecordChoice
        title="Driver"
        query={driversQuery}
        recorded={run.driver}
        formatLabel={formatDriverName}
        value={driverId}
        onChange={setDriverId}
      />
      <RecordChoice
        title="Vehicle"
        query={vehiclesQuery}
        recorded={run.vehicle}
        formatLabel={(vehicle) => vehicle.name}
        value={vehicleId}
        onChange={setVehicleId}
      />
      <AppText variant="detail" color="secondaryText">
        In another vehicle, the pass takes the setup that vehicle had at the time.
        {run.session && " The Head-to-Head slip keeps the names that raced."}
      </AppText>
    </FormSheetModal>
  );
};
