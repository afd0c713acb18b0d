import { IconTile } from "../../components/IconTile";
import { ListCard } from "../../components/ListCard";
import { ListRow } from "../../components/ListRow";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useAddToCompare, useComparisonSuggestions } from "../../hooks/useComparison";
import { useNow } from "../../hooks/useNow";
import { formatRunResult } from "../../services/runs/runResults";
import { formatDateTime, joinDetails } from "../../utils/formatting";

const SUGGESTION_KINDS = {
  personalBest: { title: "Personal best", icon: "trophy", color: "green" },
  previousBest: { title: "Previous best", icon: "trophy-outline", color: "green" },
  previousRun: { title: "Previous run", icon: "history", color: "blue" },
};

/** One-tap choices for the second run. */
export const ComparisonSuggestions = ({ firstRun }) => {
  const { data: suggestions = [] } = useComparisonSuggestions(firstRun);
  const addToCompare = useAddToCompare();
  const { units } = useAppearance();
  const nowMs = useNow();

  if (suggestions.length === 0) return null;
  return (
    <ListCard>
      {suggestions.map(({ kind, run }) => {
        const { title, icon, color } = SUGGESTION_KINDS[kind];
        return (
          <ListRow
            key={kind}
            leading={<IconTile icon={icon} color={color} />}
            title={joinDetails(title, formatRunResult(run, units))}
            subtitle={formatDateTime(run.startedAt, nowMs)}
            hasChevron
            onPress={() => addToCompare(run.id)}
          />
        );
      })}
    </ListCard>
  );
};
