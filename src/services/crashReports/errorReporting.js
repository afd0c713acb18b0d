import { CodedError } from "../../utils/CodedError";

/** Sends an error that is not a CodedError to the crash reporter: no code path expects it. */
export const reportDefect = (crashReporter, error) => {
  if (!(error instanceof CodedError)) crashReporter.captureError(error);
};

/** Also leaves a breadcrumb. `category` is "connection", "download" or "save". */
export const reportFailure = (crashReporter, category, error) => {
  crashReporter.recordFailure(category, error);
  reportDefect(crashReporter, error);
};
