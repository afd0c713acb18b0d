import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../contexts/ServicesContext";
import { getSessionPasses } from "../services/handsFree/handsFreeQueries";
import { useAnnouncer } from "./useAnnouncements";
import { useDatabaseQuery } from "./useDatabase";
import { useObservable } from "./useObservable";
import { useIsSheetOpen } from "./useOpenSheets";

/** A status that lasts less than this, such as the moment after a download, is not spoken. */
const ANNOUNCEMENT_DELAY_MS = 1500;

export const useHandsFreeState = (select) => useObservable(useServices().handsFreeService, select);

export const useHandsFreeActions = () => {
  const { startSession, finishSession, cancelTree, armAtCurrentPosition } =
    useServices().handsFreeService;
  return { startSession, finishSession, cancelTree, armAtCurrentPosition };
};

export const useSessionPasses = (firstRun) =>
  useDatabaseQuery(["handsFreePasses", firstRun.id], (reader) =>
    getSessionPasses(reader, firstRun),
  );

/**
 * Pauses the session while a sheet or another screen covers the calling screen, and returns whether
 * one does. Unmounting changes nothing, so an armed run survives a remount.
 */
export const usePauseWhileCovered = () => {
  const { handsFreeService } = useServices();
  const isSheetOpen = useIsSheetOpen();
  const isFocused = useIsFocused();
  const isCovered = isSheetOpen || !isFocused;
  useEffect(() => handsFreeService.setPaused(isCovered), [handsFreeService, isCovered]);
  return isCovered;
};

/** Speaks `text` once it has lasted ANNOUNCEMENT_DELAY_MS. Null is silent. */
export const useDelayedAnnouncement = (text) => {
  const { clock } = useServices();
  const announce = useAnnouncer();
  useEffect(
    () =>
      text ? clock.scheduleTimeout(() => announce({ text }), ANNOUNCEMENT_DELAY_MS) : undefined,
    [announce, clock, text],
  );
};
