import { Button } from "./Button";
import { MessageState } from "./MessageState";
import { Screen } from "./Screen";

export const RecoveryScreen = ({ onRetry }) => (
  <Screen>
    <MessageState
      icon="car-wrench"
      color="orange"
      title="Something went wrong"
      message="This screen stopped working. Your saved runs are safe."
    >
      <Button label="Back to Slipline" onPress={onRetry} />
    </MessageState>
  </Screen>
);
