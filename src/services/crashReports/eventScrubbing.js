const BREADCRUMB_CATEGORIES = ["connection", "download", "save"];
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
/** The app's codes, such as "loggerDisconnected", and Expo's, such as "ERR_UNREACHABLE". */
const ERROR_CODE_PATTERN = /^([a-z]+([A-Z][a-z]+)+|ERR_[A-Z_]+)$/;
const BUNDLE_FILENAME_PATTERN = /(main\.jsbundle|index\.android\.bundle)$/;

const keepIfMatching = (value, pattern) =>
  typeof value === "string" && pattern.test(value) ? value : undefined;

const scrubErrorType = (type) => keepIfMatching(type, ERROR_TYPE_PATTERN) ?? "Error";

const scrubErrorCode = (code) => keepIfMatching(code, ERROR_CODE_PATTERN);

const pickFields = (object, fieldNames) =>
  Object.fromEntries(fieldNames.map((fieldName) => [fieldName, object[fieldName]]));

const scrubFrame = (frame) =>
  pickFields(frame, ["filename", "function", "lineno", "colno", "in_app"]);

/** The code replaces the message, which is free text and can quote any value. */
const scrubException = ({ type, mechanism, stacktrace }, code) => ({
  type: scrubErrorType(type),
  value: scrubErrorCode(code),
  mechanism: mechanism && pickFields(mechanism, ["type", "handled"]),
  stacktrace: stacktrace?.frames?.length
    ? { frames: stacktrace.frames.map(scrubFrame) }
    : undefined,
});

const scrubBreadcrumb = ({ category, timestamp, data }) => ({
  category,
  timestamp,
  level: "error",
  data: { type: scrubErrorType(data?.type), code: scrubErrorCode(data?.code) },
});

/**
 * Removes stack frames outside the app's bundle. Sentry parses each line of a multiline error
 * message as a frame, so "alex@example.com" would be reported as the function "alex".
 */
export const removeNonBundleFrames = (event) => {
  for (const { stacktrace } of event.exception?.values ?? []) {
    if (stacktrace?.frames) {
      stacktrace.frames = stacktrace.frames.filter(({ filename }) =>
        BUNDLE_FILENAME_PATTERN.test(filename),
      );
    }
  }
  return event;
};

/** Sentry's beforeSend. Builds a new event from allowlisted fields, or drops one without an error. */
export const scrubEvent = (event, { originalException }) => {
  if (!event.exception?.values) return null;
  return {
    ...pickFields(event, [
      "event_id",
      "timestamp",
      "level",
      "platform",
      "release",
      "environment",
      "debug_meta",
    ]),
    contexts: { os: pickFields(event.contexts.os, ["name", "version"]) },
    exception: {
      values: event.exception.values.map((exception) =>
        scrubException(exception, originalException?.code),
      ),
    },
    breadcrumbs: event.breadcrumbs
      ?.filter(({ category }) => BREADCRUMB_CATEGORIES.includes(category))
      .map(scrubBreadcrumb),
  };
};
