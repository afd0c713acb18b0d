import { usePreventRemove } from "@react-navigation/native";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { MessageState } from "../MessageState";
import { ProgressBar } from "../ProgressBar";
import { Screen } from "../Screen";

/** Stands in for a screen while its file task runs. Going back cancels the task. */
export const TaskProgressScreen = ({ title, icon, label, task }) => {
  usePreventRemove(true, task.cancelTask);

  // The commit follows the last chunk, and cannot be cancelled.
  const footer = (
    <Button
      label={task.fraction < 1 ? "Cancel" : "Finishing…"}
      variant="secondary"
      isBusy={task.fraction === 1}
      onPress={task.cancelTask}
    />
  );

  return (
    <Screen title={title} footer={footer} onBack={task.cancelTask}>
      <MessageState icon={icon} title={label} message="Keep Slipline open until this finishes.">
        <ProgressBar label={label} fraction={task.fraction} />
        <AppText variant="title" align="center" isNumeric aria-hidden>
          {Math.floor(task.fraction * 100)}%
        </AppText>
      </MessageState>
    </Screen>
  );
};
