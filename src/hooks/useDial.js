import { useSelector } from "react-redux";
import { getDialAdvice } from "../services/dialIn/dialQueries";
import { selectDialMs } from "../store/preferencesSlice";
import { useDatabaseQuery } from "./useDatabase";
import { usePreferences } from "./usePreferences";

/** The dial of the vehicle's next Race, in ms, or null. */
export const useDial = (vehicleId) => {
  const { dialsMs, setPreferences } = usePreferences();
  return {
    dialMs: useSelector((state) => selectDialMs(state, vehicleId)),
    setDialMs: (dialMs) => setPreferences({ dialsMs: { ...dialsMs, [vehicleId]: dialMs } }),
  };
};

export const useDialAdvice = (vehicleId) =>
  useDatabaseQuery(["dialAdvice", vehicleId], (reader) => getDialAdvice(reader, vehicleId));
