import { Button } from "./Button";
import { LoadingState } from "./LoadingState";
import { MessageState } from "./MessageState";

/** Shows a query's loading or error state, and otherwise children(data). */
export const QueryState = ({ query, children }) => {
  if (query.isPending) return <LoadingState />;
  if (query.isError) {
    return (
      <MessageState
        icon="database-alert"
        color="red"
        title="This didn't load"
        message="Your saved data has not been changed."
      >
        <Button label="Try again" onPress={query.refetch} />
      </MessageState>
    );
  }
  return children(query.data);
};
