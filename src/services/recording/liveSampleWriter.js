import { insertRunRecords } from "../storage/runRepository";
import { SAMPLES } from "../storage/tables";

const BATCH_SAMPLE_COUNT = 25;

/** Persists live samples in batches. They are the partial data of a run whose download fails. */
export const createLiveSampleWriter = ({ runId, writeInBackground }) => {
  let pendingSamples = [];
  let lastSampleAt = -Infinity;

  const flushSamples = () => {
    const samples = pendingSamples;
    pendingSamples = [];
    writeInBackground((transaction) => insertRunRecords(transaction, SAMPLES, runId, samples));
  };

  const addSample = (sample) => {
    if (sample.tMs <= lastSampleAt) return;
    lastSampleAt = sample.tMs;
    pendingSamples.push(sample);
    if (pendingSamples.length === BATCH_SAMPLE_COUNT) flushSamples();
  };

  return { addSample, flushSamples };
};
