import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { ListCard } from "../../components/ListCard";
import { MetricTiles } from "../../components/MetricTiles";
import { Notice } from "../../components/Notice";
import { SettingsRow } from "../../components/SettingsRow";
import { ROUTES } from "../../constants/routes";
import { RUN_MODES } from "../../constants/runs";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useNow } from "../../hooks/useNow";
import { usePreferences } from "../../hooks/usePreferences";
import { formatDay, formatSeconds, MISSING_VALUE } from "../../utils/formatting";
import { TrendCard } from "./TrendCard";

const listPassMetrics = ({ bestPass, bestTrapSpeedKmh, consistencyMs }, units) => [
  { label: "Best ET, s", value: formatSeconds(bestPass.finishElapsedMs), color: "green" },
  { label: `Best ${units.speedLabel}`, value: units.formatSpeed(bestTrapSpeedKmh) },
  {
    label: "Consistency",
    value: consistencyMs === null ? MISSING_VALUE : `±${formatSeconds(consistencyMs)}`,
  },
];

const listSpeedRunMetrics = ({ bestSpeedRun }, units) => [
  {
    label: `Top speed, ${units.speedLabel}`,
    value: units.formatSpeed(bestSpeedRun.resultSpeedKmh),
    color: "green",
  },
];

/** Personal bests, consistency and the ET trend of a getVehiclePage result. */
export const VehicleResults = ({ page }) => {
  const navigation = useNavigation();
  const { units } = useAppearance();
  const { setPreferences } = usePreferences();
  const nowMs = useNow();
  const { vehicle, bestPass, bestSpeedRun, recentPasses } = page;

  const handleOpenRun = (runId) => navigation.navigate(ROUTES.timeslip, { runId });
  const handleRace = () => {
    setPreferences({ selectedVehicleId: vehicle.id });
    navigation.navigate(ROUTES.race);
  };

  if (!bestPass && !bestSpeedRun) {
    return (
      <Notice
        icon="chart-line"
        title="No good passes yet"
        message="Personal bests, consistency and the ET trend appear here."
      >
        <Button label="Race this vehicle" icon="flag-checkered" onPress={handleRace} />
      </Notice>
    );
  }

  const metrics = bestPass ? listPassMetrics(page, units) : listSpeedRunMetrics(page, units);

  return (
    <>
      <MetricTiles metrics={metrics} />
      {recentPasses.length > 1 && (
        <TrendCard passes={recentPasses} bestRunId={bestPass.id} onOpenRun={handleOpenRun} />
      )}
      <ListCard>
        {bestPass && (
          <SettingsRow
            icon="trophy"
            color="green"
            label="Quickest pass"
            value={formatDay(bestPass.startedAt, nowMs)}
            onPress={() => handleOpenRun(bestPass.id)}
          />
        )}
        {bestSpeedRun && (
          <SettingsRow
            icon={RUN_MODES.speedRun.icon}
            color={RUN_MODES.speedRun.color}
            label="Fastest Speed Run"
            value={units.formatSpeedWithUnit(bestSpeedRun.resultSpeedKmh)}
            onPress={() => handleOpenRun(bestSpeedRun.id)}
          />
        )}
      </ListCard>
    </>
  );
};
