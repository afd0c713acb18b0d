import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { useKeepAwake } from "../../hooks/useRecording";
import { PreflightChecks } from "./PreflightChecks";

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
