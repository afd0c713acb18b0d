import { useNavigation } from "@react-navigation/native";
import { ListCard } from "../../components/ListCard";
import { SettingsRow } from "../../components/SettingsRow";
import { ROUTES } from "../../constants/routes";
import { RUN_MODES } from "../../constants/runs";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useNow } from "../../hooks/useNow";
import { formatDay } from "../../utils/formatting";

/** Opens the slips of a getVehiclePage result's personal bests. */
export const BestRunLinks = ({ page: { bestPass, bestSpeedRun } }) => {
  const navigation = useNavigation();
  const { units } = useAppearance();
  const nowMs = useNow();

  const handleOpenRun = (runId) => navigation.navigate(ROUTES.timeslip, { runId });

  if (!bestPass && !bestSpeedRun) return null;
  return (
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
  );
};
