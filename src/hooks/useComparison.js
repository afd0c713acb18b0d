import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";
import { selectComparedRunIds, setComparedRunIds } from "../store/comparisonSlice";

/** Returns addToCompare(runId), which adds the run to the comparison and opens it. */
export const useAddToCompare = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const runIds = useSelector(selectComparedRunIds);

  return (runId) => {
    dispatch(setComparedRunIds([...new Set([...runIds, runId])]));
    navigation.navigate("Compare");
  };
};
