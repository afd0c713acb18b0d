import { useState } from "react";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { MAX_COMPARED_RUN_COUNT, MIN_COMPARED_RUN_COUNT } from "../../constants/comparison";
import { SPACING } from "../../constants/theme";
import { useCompareRuns } from "../../hooks/useComparison";
import { useHistory } from "../../hooks/useHistory";
import { toggleValue } from "../../utils/selection";
import { CalendarButton } from "./CalendarButton";
import { HistoryFilters } from "./HistoryFilters";
import { HistoryResults } from "./HistoryResults";

/** Edits the compared runs, from route.params.runIds. A fifth opens Compare, to replace one. */
export const ComparePickerScreen = ({ navigation, route }) => {
  const history = useHistory();
  const compareRuns = useCompareRuns();
  const [runIds, setRunIds] = useState(route.params.runIds);
  const canCompare = runIds.length >= MIN_COMPARED_RUN_COUNT;

  const handleToggleRun = (runId) => {
    const toggledRunIds = toggleValue(runIds, runId);
    if (toggledRunIds.length <= MAX_COMPARED_RUN_COUNT) setRunIds(toggledRunIds);
    else compareRuns(toggledRunIds);
  };

  return (
    <Screen
      title="Choose runs"
      subtitle={`${runIds.length} of ${MAX_COMPARED_RUN_COUNT} selected`}
      action={
        !history.isEmpty && (
          <CalendarButton filters={history.filters} onChange={history.setFilters} />
        )
      }
      footer={
        <Button
          label={canCompare ? `Compare ${runIds.length} runs` : "Pick two to four runs"}
          isDisabled={!canCompare}
          onPress={() => compareRuns(runIds)}
        />
      }
      isScrollable={false}
      onBack={navigation.goBack}
    >
      <HistoryFilters filters={history.filters} onChange={history.setFilters} />
      <HistoryResults
        history={history}
        selectedRunIds={runIds}
        paddingBottom={SPACING.md}
        onToggleRun={handleToggleRun}
      />
    </Screen>
  );
};
