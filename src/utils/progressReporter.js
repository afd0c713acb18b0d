import { waitForDelay } from "./async";
import { CodedError } from "./CodedError";

const REPORT_INTERVAL_MS = 100;

/**
 * Returns reportProgress(fraction), which a long task awaits between chunks. It yields to the event
 * loop every REPORT_INTERVAL_MS and at fraction 1, and rejects with the code "cancelled" once
 * `signal` is aborted.
 */
export const createProgressReporter = ({ clock, signal, onProgress }) => {
  let lastReportMs = clock.getMonotonicMs();
  return async (fraction) => {
    if (fraction === 1 || clock.getMonotonicMs() - lastReportMs >= REPORT_INTERVAL_MS) {
      onProgress(fraction);
      await waitForDelay(clock, 0);
      lastReportMs = clock.getMonotonicMs();
    }
    if (signal.aborted) throw new CodedError("cancelled", `Cancelled at fraction=${fraction}`);
  };
};
