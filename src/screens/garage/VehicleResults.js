import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { MetricTiles } from "../../components/MetricTiles";
import { Notice } from "../../components/Notice";
import { ROUTES } from "../../constants/routes";
import { useAppearance } from "../../contexts/AppearanceContext";
import { usePreferences } from "../../hooks/usePreferences";
import { formatSeconds, MISSING_VALUE } from "../../utils/formatting";
import { EtPlotCard } from "./EtPlotCard";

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

/** Personal bests, consistency and the ET plot of a getVehiclePage result. */
export const VehicleResults = ({ page, onSelectTrack }) => {
  const navigation = useNavigation();
  const { units } = useAppearance();
  const { setPreferences } = usePreferences();
  const { vehicle, bestPass, bestSpeedRun, tracks, trackPasses } = page;

  const handleOpenRun = (runId) => navigation.navigate(ROUTES.timeslip, { runId });
  const handleRace = () => {
    setPreferences({ selectedVehicleId: vehicle.id });
    navigation.navigate(ROUTES.race);
  };

  if (!bestPass && !bestSpeedRun) {
    return (
      <Notice
        icon="chart-line"
        title="No counted passes yet"
        message="Personal bests, consistency and the ET plot appear here."
      >
        <Button label="Race this vehicle" icon="flag-checkered" onPress={handleRace} />
      </Notice>
    );
  }

  const metrics = bestPass ? listPassMetrics(page, units) : listSpeedRunMetrics(page, units);

  return (
    <>
      <MetricTiles metrics={metrics} />
      {(trackPasses.length > 1 || tracks.length > 1) && (
        <EtPlotCard page={page} onSelectTrack={onSelectTrack} onOpenRun={handleOpenRun} />
      )}
    </>
  );
};
