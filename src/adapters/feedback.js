import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Speech from "expo-speech";
import { ignoreError } from "../utils/async";

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

/** These calls reject on Android when its activity is gone, and no run depends on them. */
export const feedback = {
  /** Replaces any speech in progress, because an outdated status would mislead. */
  speakText: (text) => {
    Speech.stop()
      // With its own audio session, iOS speaks although the ring switch is on silent.
      .then(() => Speech.speak(text, { language: "en-US", useApplicationAudioSession: false }))
      .catch(ignoreError);
  },
  isSpeaking: () => Speech.isSpeakingAsync().catch(() => false),
  playHaptic: (type) => {
    notificationAsync(HAPTIC_TYPES[type]).catch(ignoreError);
  },
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: (tag) => {
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreError);
    };
  },
};
