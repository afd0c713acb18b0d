import { useCallback } from "react";
import { useFloatingBarClearance } from "../../components/FloatingBar";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { ROUTES } from "../../constants/routes";
import { useHistory } from "../../hooks/useHistory";
import { useRunSelection } from "../../hooks/useRunSelection";
import { HistoryFilters } from "./HistoryFilters";
import { HistoryResults } from "./HistoryResults";
import { SelectionBar } from "./SelectionBar";
import { SelectionHint } from "./SelectionHint";

export const HistoryScreen = ({ navigation }) => {
  const history = useHistory();
  const { runIds, isSelecting, startSelection, endSelection, toggleRun } = useRunSelection();
  const barClearance = useFloatingBarClearance();

  const handleOpenRun = useCallback(
    (runId) => navigation.navigate(ROUTES.timeslip, { runId }),
    [navigation],
  );

  // In list order, and without any run that was deleted from its timeslip meanwhile.
  const selectedRunIds =
    runIds && history.runs.map((run) => run.id).filter((id) => runIds.includes(id));
  const isEmpty = history.query.isSuccess && history.runs.length === 0;
  const canFilter = !isSelecting && (!isEmpty || history.hasFilters);

  return (
    <Screen
      title={isSelecting ? `${selectedRunIds.length} selected` : "History"}
      action={
        isSelecting ? (
          <TextButton label="Done" onPress={endSelection} />
        ) : (
          !isEmpty && <TextButton label="Select" onPress={startSelection} />
        )
      }
      overlay={isSelecting && <SelectionBar runIds={selectedRunIds} onDeleted={endSelection} />}
      isScrollable={false}
    >
      {isSelecting && <SelectionHint runCount={selectedRunIds.length} />}
      {canFilter && <HistoryFilters filters={history.filters} onChange={history.setFilters} />}
      <HistoryResults
        history={history}
        selectedRunIds={selectedRunIds}
        paddingBottom={barClearance}
        onOpenRun={handleOpenRun}
        onToggleRun={toggleRun}
      />
    </Screen>
  );
};
