import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { toggleValue } from "../utils/selection";

/** Multi-select on a tab: it hides the tab bar, and Android back ends it. runIds is null outside it. */
export const useRunSelection = () => {
  const navigation = useNavigation();
  const [runIds, setRunIds] = useState(null);
  const isSelecting = runIds !== null;

  const startSelection = () => setRunIds([]);
  const endSelection = () => setRunIds(null);
  const toggleRun = useCallback(
    (runId) => setRunIds((currentRunIds) => toggleValue(currentRunIds ?? [], runId)),
    [],
  );
  /** Selects all of dayRunIds, or deselects them when all are selected. */
  const toggleDay = (dayRunIds) =>
    setRunIds((currentRunIds) => {
      const selectedIds = currentRunIds ?? [];
      const otherIds = selectedIds.filter((id) => !dayRunIds.includes(id));
      const isDaySelected = dayRunIds.every((id) => selectedIds.includes(id));
      return isDaySelected ? otherIds : [...otherIds, ...dayRunIds];
    });

  useLayoutEffect(() => {
    navigation.setOptions({ isTabBarHidden: isSelecting });
  }, [isSelecting, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== "android") return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setRunIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return { runIds, isSelecting, startSelection, endSelection, toggleRun, toggleDay };
};
