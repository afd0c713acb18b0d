import { KMH_PER_MPS } from "../../utils/units";
import { isSpeedRun } from "../runs/runResults";
import { listSamples } from "./runRepository";
import { SAMPLE_FIELDS } from "./tables";

/** A Speed Run can last hours, so only this long on each side of its top speed is read. */
const TOP_SPEED_MARGIN_MS = 60_000;

/** Searches for the stored top speed, because a re-timed run keeps the spikes that timing drops. */
const listTopSpeedSamples = async (reader, { id, stats }) => {
  const topSample = await reader.getFirst(
    "SELECT tMs FROM samples WHERE runId = ? ORDER BY ABS(speedMs - ?), tMs LIMIT 1",
    [id, (stats?.maxSpeedKmh ?? 0) / KMH_PER_MPS],
  );
  if (!topSample) return [];
  return reader.getAll(
    `SELECT ${SAMPLE_FIELDS.join(", ")} FROM samples
     WHERE runId = ? AND tMs BETWEEN ? AND ? ORDER BY tMs`,
    [id, topSample.tMs - TOP_SPEED_MARGIN_MS, topSample.tMs + TOP_SPEED_MARGIN_MS],
  );
};

/** Resolves to the samples from which buildRunTrace traces `run`, a getRunDetails result. */
export const listTraceSamples = async (reader, run) => {
  // Timing already threw on these samples, and the run must still open.
  if (run.failureReason === "analysisFailed") return [];
  return isSpeedRun(run) ? listTopSpeedSamples(reader, run) : listSamples(reader, run.id);
};
