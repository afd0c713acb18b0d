import { reportFailure } from "../crashReports/errorReporting";
import { updateAppRecording, updateArmedAt } from "../storage/appRecordingRepository";
import { updateRecord } from "../storage/records";
import { insertRunRecords } from "../storage/runRepository";
import { RUNS, SAMPLES } from "../storage/tables";

const BATCH_SAMPLE_COUNT = 25;

/**
 * Persists a run's progress in the background. Its live samples are the partial data if the download
 * fails. The onboard recording holds the pass, so a failed write does not interrupt the run.
 */
export const createRunWriter = ({ runId, database, crashReporter }) => {
  let pendingSamples = [];
  let lastSampleAt = -Infinity;

  const writeInBackground = (task) =>
    database
      .write(task, { isSilent: true })
      .catch((error) => reportFailure(crashReporter, "save", error));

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

  return {
    addSample,
    flushSamples,
    saveArmedAt: (armedAt) =>
      writeInBackground((transaction) => updateArmedAt(transaction, { id: runId, armedAt })),
    saveRunFields: (fields) =>
      writeInBackground((transaction) => updateRecord(transaction, RUNS, runId, fields)),
    saveRecordingFields: (fields) =>
      writeInBackground((transaction) => updateAppRecording(transaction, runId, fields)),
  };
};
