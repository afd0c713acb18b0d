import { decodeSample, MESSAGE_IDS, RECORDING_STATES, SAMPLE_PAYLOAD_LENGTH } from "./messages";

/** Groups a download's records into recordings, each an array of samples. A pause splits nothing. */
export const createRecordingCollector = () => {
  const recordings = [[]];
  let previousState = null;
  let recordCount = 0;

  const handleStateChange = (state) => {
    const isResuming =
      previousState === RECORDING_STATES.paused && state === RECORDING_STATES.running;
    if (state !== RECORDING_STATES.paused && !isResuming) recordings.push([]);
    previousState = state;
  };

  const addRecord = (messageId, payload) => {
    if (messageId === MESSAGE_IDS.storedSample && payload.length === SAMPLE_PAYLOAD_LENGTH) {
      recordings[recordings.length - 1].push(decodeSample(payload));
      recordCount += 1;
    } else if (messageId === MESSAGE_IDS.stateChange) {
      handleStateChange(payload[0]);
      recordCount += 1;
    }
  };

  return {
    addRecord,
    getRecordCount: () => recordCount,
    listRecordings: () => recordings.filter((samples) => samples.length > 0),
  };
};
