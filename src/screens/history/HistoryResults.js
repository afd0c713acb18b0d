import { useNavigation } from "@react-navigation/native";
import { ScrollView } from "react-native";
import { Button } from "../../components/Button";
import { MessageState } from "../../components/MessageState";
import { QueryState } from "../../components/QueryState";
import { ROUTES } from "../../constants/routes";
import { useOpenTab } from "../../hooks/useOpenTab";
import { RunList } from "./RunList";

const EmptyHistory = () => {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  return (
    <MessageState icon="history" title="No runs yet — record your first pass.">
      <Button label="Go to Race" onPress={() => openTab(ROUTES.race)} />
      <Button
        label="Import a log"
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.importLog, { source: "file" })}
      />
    </MessageState>
  );
};

const NoMatches = ({ onClearFilters }) => (
  <MessageState
    icon="filter-remove-outline"
    title="No runs match these filters"
    message="Your other runs are still here."
  >
    <Button label="Clear filters" onPress={onClearFilters} />
  </MessageState>
);

/** The list of a useHistory result, or its loading, error or empty state. Other props go to RunList. */
export const HistoryResults = ({ history, paddingBottom, ...props }) => {
  const { query, isEmpty, filters, hasFilters, setFilters, loadNextPage } = history;

  if (query.isSuccess && !isEmpty) {
    return (
      <RunList
        pages={query.data}
        isVehicleShown={!filters.vehicleId}
        paddingBottom={paddingBottom}
        onEndReached={loadNextPage}
        {...props}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      <QueryState query={query}>
        {() =>
          hasFilters ? <NoMatches onClearFilters={() => setFilters({})} /> : <EmptyHistory />
        }
      </QueryState>
    </ScrollView>
  );
};
