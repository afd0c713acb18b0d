import { Card } from "../../components/Card";
import { DataTable } from "../../components/DataTable";
import { FittedNumber } from "../../components/FittedNumber";
import { RunBadges } from "../../components/timeslip/RunBadges";
import { MARKS } from "../../constants/timing";
import { useAppearance } from "../../contexts/AppearanceContext";
import { findSplit } from "../../services/runs/splits";
import { formatSeconds, MISSING_VALUE } from "../../utils/formatting";
import { buildDifferenceCell } from "./splitCells";

export const SplitsCard = ({ timeslip }) => {
  const { units } = useAppearance();
  const { run, previousBest } = timeslip;

  const rows = MARKS.map(({ distanceFt }) => {
    const split = findSplit(run, distanceFt);
    const cells = [
      { value: formatSeconds(split?.elapsedMs) },
      { value: split ? units.formatSpeed(split.speedKmh) : MISSING_VALUE },
    ];
    if (previousBest) cells.push(buildDifferenceCell(split, findSplit(previousBest, distanceFt)));
    return { label: `${distanceFt} ft`, cells };
  });

  return (
    <Card>
      <RunBadges timeslip={timeslip} />
      {run.finishElapsedMs !== null && (
        <FittedNumber value={formatSeconds(run.finishElapsedMs)} unit="s" size={72} />
      )}
      <DataTable
        headers={[
          "Time, s",
          `Speed, ${units.speedLabel}`,
          ...(previousBest ? ["vs last best"] : []),
        ]}
        rows={rows}
      />
    </Card>
  );
};
