import { startOfDay } from "date-fns/startOfDay";
import { getLastPass } from "../services/storage/lastPass";
import { useDatabaseQuery } from "./useDatabase";

export const useLastPass = (vehicleId, nowMs) => {
  const dayStartAt = startOfDay(nowMs).getTime();
  return useDatabaseQuery(["lastPass", vehicleId, dayStartAt], (reader) =>
    getLastPass(reader, { vehicleId, dayStartAt }),
  );
};
