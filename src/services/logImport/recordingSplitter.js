const MAX_GAP_MS = 30_000;
/** Smaller steps back are rows out of order, which the timing code sorts. */
const MAX_BACKWARD_STEP_MS = 1000;

/**
 * Groups a file's samples into `recordings`. One ends where the `Run` column changes or the time
 * jumps. Relative times that start again are shifted to follow the previous recording.
 */
export const createRecordingSplitter = () => {
  const recordings = [];
  let previousRunNumber = null;
  let previousTimeMs = null;
  let shiftMs = 0;

  const addSample = (sample, { runNumber, isRelative }) => {
    const stepMs = sample.tMs - (previousTimeMs ?? sample.tMs);
    if (runNumber !== previousRunNumber || stepMs > MAX_GAP_MS || stepMs < -MAX_BACKWARD_STEP_MS) {
      recordings.push([]);
      if (isRelative && stepMs < 0) shiftMs -= stepMs;
    }
    previousRunNumber = runNumber;
    previousTimeMs = sample.tMs;

    sample.tMs += shiftMs;
    recordings.at(-1).push(sample);
  };

  return { recordings, addSample };
};
