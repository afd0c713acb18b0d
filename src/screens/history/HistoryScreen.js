import { useCallback } from "react";
import { useFloatingBarClearance } from "../../components/FloatingBar";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useHistory } from "../../hooks/useHistory";
import { useRunSelection } from "../../hooks/useRunSelection";
import { CalendarButton } from "./CalendarButton";
import { HistoryFilters } from "./HistoryFilters";
import { HistoryResults } from "./HistoryResults";
import { SelectionBar } from "./SelectionBar";
import { SelectionHint } from "./SelectionHint";

export const HistoryScreen = ({ navigation }) => {
  const history = useHistory();
  const { runIds, isSelecting, startSelection, endSelection, toggleRun, toggleDay } =
    useRunSelection();
  const barClearance = useFloatingBarClearance();

  const handleOpenRun = useCallback(
    (runId) => navigation.navigate(ROUTES.timeslip, { runId }),
    [navigation],
  );

  // In list order, and without any run that was deleted from its timeslip meanwhile.
  const selectedRunIds = runIds && history.runIds.filter((id) => runIds.includes(id));
  const canFilter = !isSelecting && (!history.isEmpty || history.hasFilters);

  return (
    <Screen
      title={isSelecting ? `${selectedRunIds.length} selected` : "History"}
      action={
        isSelecting ? (
          <TextButton label="Done" onPress={endSelection} />
        ) : (
          !history.isEmpty && (
            <Row gap={SPACING.xs}>
              <CalendarButton filters={history.filters} onChange={history.setFilters} />
              <TextButton label="Select" maxScale={1.4} onPress={startSelection} />
            </Row>
          )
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
        onToggleDay={toggleDay}
      />
    </Screen>
  );
};
