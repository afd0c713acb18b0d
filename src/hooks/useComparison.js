import { useNavigation } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useDispatch, useSelector } from "react-redux";
import { ROUTES } from "../constants/routes";
import {
  listComparedRuns,
  listComparisonSuggestions,
} from "../services/comparison/comparisonQueries";
import { addComparedRun, selectComparedRunIds, setComparedRunIds } from "../store/comparisonSlice";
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

/** Not cached after unmounting, because a long Speed Run's trace takes megabytes. */
export const useComparedRuns = () => {
  const runIds = useSelector(selectComparedRunIds);
  return useDatabaseQuery(["comparedRuns", runIds], (reader) => listComparedRuns(reader, runIds), {
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
};

export const useComparisonSuggestions = (run) =>
  useDatabaseQuery(["comparisonSuggestions", run.id], (reader) =>
    listComparisonSuggestions(reader, run),
  );
