import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectPreferences, updatePreferences } from "../store/preferencesSlice";

export const usePreferences = () => {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  const setPreferences = useCallback((changes) => dispatch(updatePreferences(changes)), [dispatch]);
  return { ...preferences, setPreferences };
};
