import { Button } from "./Button";
import { MessageState } from "./MessageState";
import { QueryState } from "./QueryState";
import { Screen } from "./Screen";

/** Stands in for a screen whose record is loading, failed to load or was deleted. */
export const RecordFallbackScreen = ({ title, recordName = title, query, onBack }) => (
  <Screen title={title} onBack={onBack}>
    <QueryState query={query}>
      {() => (
        <MessageState icon="trash-can-outline" title={`${recordName} deleted`}>
          <Button label="Go back" variant="secondary" onPress={onBack} />
        </MessageState>
      )}
    </QueryState>
  </Screen>
);
