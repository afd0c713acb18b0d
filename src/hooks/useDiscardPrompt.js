import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

/** Holds back leaving a screen with unsaved input. Returns the props of a DiscardModal. */
export const useDiscardPrompt = (hasUnsavedInput) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return {
    isVisible: blockedAction !== null,
    onConfirm: () => navigation.dispatch(blockedAction),
    onClose: () => setBlockedAction(null),
  };
};
