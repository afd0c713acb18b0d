import { Button } from "../../components/Button";
import { UnlockCard } from "../../components/connected/recording/UnlockCard";
import { Screen } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { ROUTES } from "../../constants/routes";
import { useForgetLogger, useLoggerState } from "../../hooks/useLogger";
import { useRunPrerequisites } from "../../hooks/useRunPrerequisites";
import { isLoggerSetUp } from "../../services/logger/setupChecklist";
import { NearbyLoggers } from "./NearbyLoggers";
import { SetupChecklist } from "./SetupChecklist";

export const LoggerSetupScreen = ({ navigation, route }) => {
  const loggerState = useLoggerState();
  const forgetMutation = useForgetLogger();
  const { completePrerequisite } = useRunPrerequisites();

  const handleContinue = () => {
    const isPreflightNext = route.params?.runRequest || route.params?.isFromPreflight;
    if (isPreflightNext) completePrerequisite();
    else navigation.replace(ROUTES.calibration);
  };

  return (
    <Screen
      title="Logger Setup"
      footer={
        loggerState.logger && (
          <Button
            label="Continue to calibration"
            isDisabled={!isLoggerSetUp(loggerState)}
            onPress={handleContinue}
          />
        )
      }
      onBack={navigation.goBack}
    >
      <NearbyLoggers />
      {loggerState.logger && (
        <>
          {loggerState.isLocked ? <UnlockCard /> : <SetupChecklist loggerState={loggerState} />}
          <TextButton label="Disconnect" onPress={forgetMutation.mutate} />
        </>
      )}
    </Screen>
  );
};
