import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `text` when it appears or changes. iOS ignores aria-live and role="alert". */
export const useScreenReaderAnnouncement = (text) => {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
