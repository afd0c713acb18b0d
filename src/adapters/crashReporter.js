import * as Sentry from "@sentry/react-native";
import { Platform } from "react-native";
import { removeNonBundleFrames, scrubEvent } from "../services/crashReports/eventScrubbing";

/** Installs the global error handlers and returns the crashReporter. Silent without a sentryDsn. */
export const startCrashReporter = ({ sentryDsn, applicationId, appVersion }) => {
  Sentry.init({
    dsn: sentryDsn,
    release: `${applicationId}@${appVersion}`,
    // Native events bypass beforeSend and are cached on disk while offline.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    // The default integrations record console arguments and request URLs.
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      // Must precede the rewrite, which gives every frame the bundle's filename.
      { name: "RemoveNonBundleFrames", processEvent: removeNonBundleFrames },
      Sentry.createReactNativeRewriteFrames(),
    ],
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    beforeSend: scrubEvent,
  });

  return {
    recordFailure: (category, error) => {
      Sentry.addBreadcrumb({ category, data: { type: error?.name, code: error?.code } });
    },
    captureError: (error) => {
      Sentry.captureException(error);
    },
  };
};
