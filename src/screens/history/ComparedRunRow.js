import { AppText } from "../../components/AppText";
import { RunMarker } from "../../components/comparison/RunMarker";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { RUN_MODES } from "../../constants/runs";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useNow } from "../../hooks/useNow";
import { formatRunResult, getRunWarning } from "../../services/runs/runResults";
import { formatDateTime, joinDetails } from "../../utils/formatting";

export const formatRunTitle = (run, units) =>
  joinDetails(
    formatRunResult(run, units),
    getRunWarning(run)?.label,
    run.isExcluded && "Not counted",
    RUN_MODES[run.mode].label,
  );

const MarkerTile = ({ runIndex }) =>
  runIndex === undefined ? (
    <IconTile icon="plus" color="green" />
  ) : (
    <IconTile color={COMPARISON_MARKERS[runIndex].color}>
      <RunMarker runIndex={runIndex} />
    </IconTile>
  );

/** A run without runIndex is waiting to be added. The other props are ListRow's. */
export const ComparedRunRow = ({ run, runIndex, ...props }) => {
  const { units } = useAppearance();
  const nowMs = useNow();
  return (
    <ListRow
      leading={<MarkerTile runIndex={runIndex} />}
      title={formatRunTitle(run, units)}
      subtitle={formatDateTime(run.startedAt, nowMs)}
      {...props}
    >
      <AppText variant="detail" color="secondaryText" numberOfLines={1}>
        {joinDetails(run.vehicle.name, run.driver.name)}
      </AppText>
    </ListRow>
  );
};
