import { useLiveReadings, useRecordingActions } from "../../../hooks/useRecording";
import { Button } from "../../Button";
import { TextButton } from "../../TextButton";

export const RunControls = ({ state: { name, run, isLinkUp, retryDeadlineMs }, onCancel }) => {
  const { stopRun, deferDownload } = useRecordingActions();
  const hasMoved = useLiveReadings((readings) => readings.hasMoved);

  if (!isLinkUp && retryDeadlineMs !== null)
    return <Button label="Finish later" variant="secondary" isLarge onPress={deferDownload} />;
  if (name === "downloading" || name === "idle") return null;
  if (name === "recording" && run.mode === "speedRun") {
    return (
      <>
        <Button label="Stop" isLarge onPress={stopRun} />
        <TextButton label="Cancel" onPress={onCancel} />
      </>
    );
  }
  if (name === "recording")
    return <Button label="Stop" variant="secondary" isLarge onPress={stopRun} />;

  return (
    <>
      {hasMoved && <TextButton label="Stop and save" onPress={stopRun} />}
      <Button label="Cancel" variant="secondary" isLarge onPress={onCancel} />
    </>
  );
};
