import { useLayoutEffect } from "react";
import { createObservable } from "../utils/observable";
import { useObservable } from "./useObservable";

const openSheets = createObservable({ sheetCount: 0 });

const addToSheetCount = (difference) =>
  openSheets.updateState({ sheetCount: openSheets.getState().sheetCount + difference });

/** Counts the calling component as an open sheet while it is mounted. */
export const useSheetRegistration = () =>
  useLayoutEffect(() => {
    addToSheetCount(1);
    return () => addToSheetCount(-1);
  }, []);

/** No run may arm by itself while this is true: the sheet can hold an unsaved setup. */
export const useIsSheetOpen = () => useObservable(openSheets, ({ sheetCount }) => sheetCount > 0);
