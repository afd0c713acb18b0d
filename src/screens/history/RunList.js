import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { groups } from "d3-array";
import { useMemo, useRef } from "react";
import { SPACING } from "../../constants/theme";
import { useNow } from "../../hooks/useNow";
import { DayHeader } from "./DayHeader";
import { RunRow } from "./RunRow";

// By default FlashList holds its position, which would leave a new day hidden above the first row.
const SCROLL_ANCHORING = { disabled: true };

const buildItems = ({ runs, daysByStart }) =>
  groups(runs, (run) => run.dayStartAt).flatMap(([dayStartAt, dayRuns]) => [
    { type: "day", key: String(dayStartAt), day: daysByStart.get(dayStartAt) },
    ...dayRuns.map((run, index) => ({
      type: "run",
      key: run.id,
      run,
      isLast: index === dayRuns.length - 1,
    })),
  ]);

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** `pages` is useHistory's data. The rows are checkboxes unless selectedRunIds is null. */
export const RunList = ({
  pages,
  isVehicleShown,
  selectedRunIds,
  paddingBottom,
  onOpenRun,
  onToggleRun,
  onToggleDay,
  onEndReached,
}) => {
  const listRef = useRef(null);
  const nowMs = useNow();
  const items = useMemo(() => buildItems(pages), [pages]);
  useScrollToTop(listRef);

  const renderItem = ({ item: { type, day, run, isLast } }) =>
    type === "day" ? (
      <DayHeader day={day} nowMs={nowMs} selectedRunIds={selectedRunIds} onToggle={onToggleDay} />
    ) : (
      <RunRow
        run={run}
        isLast={isLast}
        isVehicleShown={isVehicleShown}
        isSelecting={selectedRunIds !== null}
        isSelected={selectedRunIds?.includes(run.id)}
        onOpen={onOpenRun}
        onToggle={onToggleRun}
      />
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      onEndReachedThreshold={1}
      onEndReached={onEndReached}
    />
  );
};
