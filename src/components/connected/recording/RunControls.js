import { RUN_MODES } from "../../../constants/runs";
import { useLiveReadings, useRecordingActions } from "../../../hooks/useRecording";
import { Button } from "../../Button";
import { TextButton } from "../../TextButton";

export const RunControls = ({ state, onCancel }) => {
  const { stateName, run, isLinkUp, isCheckingLogger, retryDeadlineMs } = state;
  const { stopRun, deferDownload } = useRecordingActions();
  const hasMoved = useLiveReadings((readings) => readings.hasMoved);

  if (!isLinkUp && retryDeadlineMs !== null)
    return <Button label="Finish later" variant="secondary" isLarge onPress={deferDownload} />;
  if (stateName === "downloading" || stateName === "idle") return null;
  if (stateName === "recording" && !RUN_MODES[run.mode].hasSplits) {
    return (
      <>
        <Button label="Stop" isLarge onPress={stopRun} />
        <TextButton label="Cancel" onPress={onCancel} />
      </>
    );
  }
  if (stateName === "recording")
    return <Button label="Stop" variant="secondary" isLarge onPress={stopRun} />;

  return (
    <>
      {hasMoved && !isCheckingLogger && <TextButton label="Stop and save" onPress={stopRun} />}
      <Button label="Cancel" variant="secondary" isLarge onPress={onCancel} />
    </>
  );
};
