import { useAppearance } from "../../contexts/AppearanceContext";
import { describeComparison } from "../../services/comparison/describeComparison";
import { Notice } from "../Notice";

/** Says in one sentence where the time was gained. `runs` is the same as ComparisonTable's. */
export const ComparisonInsight = ({ runs }) => {
  const { units } = useAppearance();
  const { title, message, hasCaveat } = describeComparison(runs, units);
  return (
    <Notice
      icon="lightbulb-on-outline"
      color={hasCaveat ? "orange" : "green"}
      title={title}
      message={message}
    />
  );
};
