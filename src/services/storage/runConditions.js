// SQL conditions on the runs table. SQLite uses a partial index only when the query repeats the
// index's terms, so a change here needs a migration that rebuilds those indexes.

/** The runs that History lists; the others are still being recorded. Every pass count uses it. */
export const IS_FINISHED_RUN = "runs.status IN ('saved', 'failed')";

/** The runs in bests, averages and verdicts: saved with good data, and not excluded by the racer. */
export const IS_COUNTED_RUN = "status = 'saved' AND quality = 'good' AND isExcluded = 0";

export const IS_COUNTED_PASS = `${IS_COUNTED_RUN} AND mode <> 'speedRun'`;

export const IS_COUNTED_SPEED_RUN = `${IS_COUNTED_RUN} AND mode = 'speedRun'`;

/** The ET of a counted pass, and the top speed of a counted Speed Run. Each is NULL for any other run. */
export const COUNTED_ELAPSED_MS = `IIF(${IS_COUNTED_PASS}, finishElapsedMs, NULL)`;
export const COUNTED_SPEED_KMH = `IIF(${IS_COUNTED_SPEED_RUN}, resultSpeedKmh, NULL)`;
