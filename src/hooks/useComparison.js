import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { ROUTES } from "../constants/routes";
import {
  listComparedRuns,
  listComparisonSuggestions,
} from "../services/comparison/comparisonQueries";
import {
  addComparedRun,
  removeComparedRun,
  selectComparedRunIds,
  setComparedRunIds,
} from "../store/comparisonSlice";
import { useDatabaseQuery } from "./useDatabase";

const useCompareAction = (createAction) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  return (payload) => {
    dispatch(createAction(payload));
    navigation.navigate(ROUTES.compare, undefined, { pop: true });
  };
};

/** Returns addToCompare(runId), which adds the run to the comparison and opens it. */
export const useAddToCompare = () => useCompareAction(addComparedRun);

/** Returns compareRuns(runIds), which replaces the comparison and opens it. */
export const useCompareRuns = () => useCompareAction(setComparedRunIds);

/** Removes the run from the comparison when the racer leaves the current screen. */
export const useRemoveComparedRunOnLeave = (runId) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  useEffect(
    () => navigation.addListener("beforeRemove", () => dispatch(removeComparedRun(runId))),
    [dispatch, navigation, runId],
  );
};

/** Pending while a new selection loads. Each selection's traces are released with it. */
export const useComparedRuns = () => {
  const runIds = useSelector(selectComparedRunIds);
  return useDatabaseQuery(["comparedRuns", runIds], (reader) => listComparedRuns(reader, runIds), {
    gcTime: 0,
  });
};

export const useComparisonSuggestions = (run) =>
  useDatabaseQuery(["comparisonSuggestions", run.id], (reader) =>
    listComparisonSuggestions(reader, run),
  );
