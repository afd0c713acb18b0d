import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { DataTable } from "../../components/DataTable";
import { Notice } from "../../components/Notice";
import { SetupChangeList } from "../../components/setup/SetupChangeList";
import { findSplit } from "../../services/runs/splits";
import { listSetupChanges } from "../../services/setups/setupValues";
import { formatDuration, formatSeconds } from "../../utils/formatting";
import { buildDifferenceCell } from "./splitCells";

const describeDifference = (differenceMs) =>
  differenceMs === 0
    ? "Same ET as the last pass"
    : `${formatDuration(Math.abs(differenceMs))} ${differenceMs < 0 ? "quicker" : "slower"} than the last pass`;

/** What changed since the vehicle's previous complete pass, and the gain or loss at each mark. */
export const TuneResultCard = ({ run, previousPass }) => {
  if (!previousPass) {
    return (
      <Notice
        icon="tune-variant"
        color="orange"
        title="This is your baseline"
        message="Change one thing, run again, and the next slip shows what it gained."
      />
    );
  }

  const rows = previousPass.splits.map((previousSplit) => ({
    label: `${previousSplit.distanceFt} ft`,
    cells: [
      { value: formatSeconds(previousSplit.elapsedMs) },
      buildDifferenceCell(findSplit(run, previousSplit.distanceFt), previousSplit),
    ],
  }));

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {describeDifference(run.finishElapsedMs - previousPass.finishElapsedMs)}
      </AppText>
      <SetupChangeList previousSetup={previousPass.setup} currentSetup={run.setup} />
      {listSetupChanges(previousPass.setup, run.setup).length === 0 && (
        <AppText variant="detail" color="secondaryText">
          The setup is unchanged.
        </AppText>
      )}
      {previousPass.quality !== "good" && (
        <AppText variant="detail" color="orange">
          The last pass had degraded data.
        </AppText>
      )}
      <DataTable headers={["Last pass, s", "Gain or loss"]} rows={rows} />
    </Card>
  );
};
