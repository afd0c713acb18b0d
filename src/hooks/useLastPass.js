import { useIsFocused } from "@react-navigation/native";
import { startOfDay } from "date-fns/startOfDay";
import { getLastPass } from "../services/history/lastPass";
import { useDatabaseQuery } from "./useDatabase";

export const useLastPass = (vehicleId, nowMs) => {
  // While hidden, its queries would queue ahead of a new run's timeslip.
  const isFocused = useIsFocused();
  const dayStartAt = startOfDay(nowMs).getTime();
  return useDatabaseQuery(
    ["lastPass", vehicleId, dayStartAt],
    (reader) => getLastPass(reader, { vehicleId, dayStartAt }),
    { enabled: isFocused },
  );
};
