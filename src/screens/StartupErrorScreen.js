import { Button } from "../components/Button";
import { MessageState } from "../components/MessageState";
import { Screen } from "../components/Screen";

export const StartupErrorScreen = ({ error, onRetry }) => (
  <Screen>
    <MessageState
      icon="database-alert"
      color="red"
      title="Slipline couldn't open your runs"
      message={
        error.code === "databaseTooNew"
          ? "They were saved by a newer version. Update Slipline to open them."
          : "Nothing has been deleted. Check that the phone has free storage, then try again."
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </MessageState>
  </Screen>
);
