import { Button } from "../components/Button";
import { MessageState } from "../components/MessageState";
import { Screen } from "../components/Screen";
import { describeWriteRemedy } from "../utils/storageErrors";

export const StartupErrorScreen = ({ error, onRetry }) => (
  <Screen>
    <MessageState
      icon="database-alert"
      color="red"
      title="Slipline couldn't open your runs"
      message={
        error.code === "databaseTooNew"
          ? "They were saved by a newer version. Update Slipline to open them."
          : `Nothing has been deleted. ${describeWriteRemedy(error)}`
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </MessageState>
  </Screen>
);
