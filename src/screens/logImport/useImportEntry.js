import { useState } from "react";
import { useRaceEntry } from "../../hooks/useRaceEntry";

/** `records` are in creation order, so the next one to be added gets the index records.length. */
const useRecordChoice = (records, defaultRecord) => {
  const [choice, setChoice] = useState({ id: null, addedIndex: null });
  return {
    records,
    record:
      records[choice.addedIndex] ?? records.find(({ id }) => id === choice.id) ?? defaultRecord,
    selectRecord: (id) => setChoice({ id, addedIndex: null }),
    selectNextAddedRecord: (currentId) => setChoice({ id: currentId, addedIndex: records.length }),
  };
};

/** The driver and vehicle of an import. Choosing them leaves those of the next run unchanged. */
export const useImportEntry = () => {
  const { isLoaded, drivers, driver, vehicles, vehicle } = useRaceEntry();
  return {
    isLoaded,
    driverChoice: useRecordChoice(drivers, driver),
    vehicleChoice: useRecordChoice(vehicles, vehicle),
  };
};
