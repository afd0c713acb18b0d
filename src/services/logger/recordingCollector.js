import { decodeSample, MESSAGE_IDS, SAMPLE_PAYLOAD_LENGTH } from "./messages";

/**
 * Groups a download's records into recordings, each an array of samples. A pause also ends one,
 * because a resume cannot be told from a new recording after a loss of power.
 */
export const createRecordingCollector = () => {
  const recordings = [[]];
  let recordCount = 0;

  const addRecord = (messageId, payload) => {
    if (messageId === MESSAGE_IDS.storedSample && payload.length === SAMPLE_PAYLOAD_LENGTH) {
      recordings[recordings.length - 1].push(decodeSample(payload));
      recordCount += 1;
    } else if (messageId === MESSAGE_IDS.stateChange) {
      recordings.push([]);
      recordCount += 1;
    }
  };

  return {
    addRecord,
    getRecordCount: () => recordCount,
    listRecordings: () => recordings.filter((samples) => samples.length > 0),
  };
};
