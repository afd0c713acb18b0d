/** Keeps what the app reports, in `failures` and `errors`. */
export const createFakeCrashReporter = () => {
  const failures = [];
  const errors = [];
  return {
    failures,
    errors,
    recordFailure: (category, error) => {
      failures.push({ category, error });
    },
    captureError: (error) => {
      errors.push(error);
    },
  };
};
