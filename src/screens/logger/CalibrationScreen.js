import { Button } from "../../components/Button";
import { PreflightChecks } from "../../components/connected/recording/PreflightChecks";
import { Screen } from "../../components/Screen";
import { useKeepAwake } from "../../hooks/useRecording";

export const CalibrationScreen = ({ navigation }) => {
  useKeepAwake();
  return (
    <Screen
      title="Calibration"
      footer={<Button label="Done" onPress={navigation.goBack} />}
      onBack={navigation.goBack}
    >
      <PreflightChecks />
    </Screen>
  );
};
