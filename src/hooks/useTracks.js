import { getTrackClockOffset } from "../services/tracks/clockOffset";
import { saveTrackDetails } from "../services/tracks/trackDetails";
import { useDatabaseMutation, useDatabaseQuery } from "./useDatabase";

/** Loads the ClockOffset of the run's track as { clockOffset, offsetWithoutRun }. */
export const useClockOffsets = ({ id, trackId }) =>
  useDatabaseQuery(["clockOffsets", id, trackId], async (reader) => ({
    clockOffset: await getTrackClockOffset(reader, trackId),
    offsetWithoutRun: await getTrackClockOffset(reader, trackId, { omittedRunId: id }),
  }));

export const useSaveTrackDetails = () => useDatabaseMutation(saveTrackDetails);
