import { Button } from "../../components/Button";
import { EntitlementNotice } from "../../components/connected/EntitlementNotice";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { useRaceEntry } from "../../hooks/useRaceEntry";
import { useRunPrerequisites } from "../../hooks/useRunPrerequisites";
import { LastPassCard } from "./LastPassCard";
import { LoggerPill } from "./LoggerPill";
import { ModeCards } from "./ModeCards";
import { RaceEntryChips } from "./RaceEntryChips";

export const RaceScreen = ({ navigation }) => {
  const { isLoaded, driver, vehicle } = useRaceEntry();
  const { openRun } = useRunPrerequisites();

  return (
    <Screen
      title="Race"
      hasFloatingBar
      action={<LoggerPill onPress={() => navigation.navigate(ROUTES.loggerSetup)} />}
    >
      <RaceEntryChips />
      <EntitlementNotice />
      {isLoaded && !driver && (
        <Notice
          icon="racing-helmet"
          title="Who's driving?"
          message="Add yourself and your car. Every pass is then saved with its setup."
        >
          <Button
            label="Add your first driver"
            onPress={() => navigation.navigate(ROUTES.driverEditor)}
          />
        </Notice>
      )}
      {isLoaded && driver && !vehicle && (
        <Notice
          icon="car-sports"
          title="Now add your car"
          message="With its gearing and tires, Slipline shows which change made it quicker."
        >
          <Button
            label="Add your first vehicle"
            onPress={() => navigation.navigate(ROUTES.vehicleEditor)}
          />
        </Notice>
      )}
      {driver && vehicle && (
        <LastPassCard
          vehicle={vehicle}
          onOpenRun={(runId) => navigation.navigate(ROUTES.timeslip, { runId })}
        />
      )}
      <ModeCards onSelect={(mode) => openRun({ mode })} />
    </Screen>
  );
};
