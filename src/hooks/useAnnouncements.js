import { useCallback, useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import { useAppearance } from "../contexts/AppearanceContext";
import { useServices } from "../contexts/ServicesContext";
import { useToast } from "../contexts/ToastContext";
import { describeRecordingChange, describeRunResult } from "../services/recording/announcements";
import { getRankedRun } from "../services/timeslip/timeslipQueries";
import { selectPreferences } from "../store/preferencesSlice";
import { formatCount } from "../utils/formatting";

/** Returns announce({ text, haptic }). With the voice off, a screen reader still receives the text. */
export const useAnnouncer = () => {
  const { feedback, store } = useServices();
  return useCallback(
    ({ text, haptic }) => {
      const { isVoiceEnabled, isHapticsEnabled } = selectPreferences(store.getState());
      if (isVoiceEnabled) feedback.speakText(text);
      else AccessibilityInfo.announceForAccessibility(text);
      if (haptic && isHapticsEnabled) feedback.playHaptic(haptic);
    },
    [feedback, store],
  );
};

/** Announces the recording's status and each saved run, whichever screen is open. */
export const useRunAnnouncements = () => {
  const { recordingService, handsFreeService, loggerMemoryService, database } = useServices();
  const { units } = useAppearance();
  const announce = useAnnouncer();
  const showToast = useToast();

  const handleRunSaved = useEffectEvent(async (runId) => {
    const isRecovered = !recordingService.isInState("downloading");
    if (isRecovered) showToast({ text: "An earlier run was recovered from the logger." });

    const rankedRun = await database.read((reader) => getRankedRun(reader, runId));
    if (rankedRun) announce(describeRunResult(rankedRun, units));
  });

  useEffect(
    () => loggerMemoryService.onRunSaved((runId) => handleRunSaved(runId)),
    [loggerMemoryService],
  );

  useEffect(() => {
    const unsubscribeFunctions = [
      loggerMemoryService.onDownloadDamaged(() =>
        showToast({
          tone: "error",
          text: "Part of the download was damaged. The logger keeps its copy.",
        }),
      ),
      loggerMemoryService.onFurtherRunsSaved((runCount) =>
        showToast({
          text: `The logger held ${formatCount(runCount, "more pass", "more passes")}, now in History.`,
        }),
      ),
      loggerMemoryService.onFailedRunRemoved(() =>
        showToast({
          tone: "info",
          text: "The logger held no pass, so the waiting run was removed.",
        }),
      ),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [loggerMemoryService, showToast]);

  useEffect(() => {
    let previousState = recordingService.getState();
    return recordingService.subscribe((state) => {
      const announcement = describeRecordingChange(previousState, state);
      previousState = state;
      // A running hands-free session arms again by itself, and says what it is waiting for.
      const isRunReplaced = state.outcome === "discarded" && handsFreeService.isInState("running");
      if (announcement && !isRunReplaced) announce(announcement);
    });
  }, [announce, handsFreeService, recordingService]);
};
