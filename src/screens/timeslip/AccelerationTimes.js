import { useMemo } from "react";
import { AppText } from "../../components/AppText";
import { MetricTiles } from "../../components/MetricTiles";
import { useAppearance } from "../../contexts/AppearanceContext";
import {
  formatAccelerationTime,
  listAccelerationTimes,
} from "../../services/speedRun/accelerationTimes";

/** One tile for each target speed that the car reached from a standstill. */
export const AccelerationTimes = ({ trace }) => {
  const { units } = useAppearance();
  const times = useMemo(() => listAccelerationTimes(trace, units), [trace, units]);
  const metrics = times
    .filter(({ elapsedMs }) => elapsedMs !== null)
    .map(({ label, elapsedMs }) => ({
      label,
      value: `${formatAccelerationTime(elapsedMs)}\u00A0s`,
    }));
  const missingTime = times.find(({ isReached, elapsedMs }) => isReached && elapsedMs === null);

  return (
    <>
      {metrics.length > 0 && <MetricTiles metrics={metrics} />}
      {missingTime && (
        <AppText variant="detail" color="secondaryText" align="center">
          No {missingTime.label} time. That takes one unbroken pull, recorded from a standstill.
        </AppText>
      )}
    </>
  );
};
