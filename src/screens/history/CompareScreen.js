import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button";
import { ComparisonInsight } from "../../components/comparison/ComparisonInsight";
import { ComparisonTable } from "../../components/comparison/ComparisonTable";
import { IconButton } from "../../components/IconButton";
import { MessageState } from "../../components/MessageState";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SectionHeader } from "../../components/SectionHeader";
import { TextButton } from "../../components/TextButton";
import { MAX_COMPARED_RUN_COUNT, MIN_COMPARED_RUN_COUNT } from "../../constants/comparison";
import { ROUTES } from "../../constants/routes";
import { useComparedRuns, useCompareRuns } from "../../hooks/useComparison";
import { formatCount, joinDetails } from "../../utils/formatting";
import { ComparedRunList } from "./ComparedRunList";
import { ComparisonSuggestions } from "./ComparisonSuggestions";
import { OverlayChartCard } from "./OverlayChartCard";
import { RunLabels } from "./RunLabels";
import { RunReplacement } from "./RunReplacement";
import { SegmentsCard } from "./SegmentsCard";
import { SetupDifferencesCard } from "./SetupDifferencesCard";

const listRunIds = (runs) => runs.map((run) => run.id);

const describeRuns = (runs) => {
  const vehicleCount = new Set(runs.map((run) => run.vehicleId)).size;
  return joinDetails(
    vehicleCount === 1 ? runs[0].vehicle.name : formatCount(vehicleCount, "vehicle"),
    formatCount(runs.length, "run"),
  );
};

const PickerButton = ({ runs, ...props }) => {
  const navigation = useNavigation();
  const handlePress = () => navigation.navigate(ROUTES.comparePicker, { runIds: listRunIds(runs) });
  return <Button label="Choose from History" icon="history" onPress={handlePress} {...props} />;
};

const EmptyComparison = () => (
  <MessageState
    icon="compare-horizontal"
    title="Nothing to compare yet"
    message="Pick two to four runs to see where the time was gained."
  >
    <PickerButton runs={[]} />
  </MessageState>
);

const SingleRun = ({ runs }) => (
  <>
    <ComparedRunList runs={runs} />
    <SectionHeader title="Compare it with" />
    <ComparisonSuggestions firstRun={runs[0]} />
    <PickerButton runs={runs} />
  </>
);

const Comparison = ({ runs }) => {
  const compareRuns = useCompareRuns();
  return (
    <>
      <ComparisonTable runs={runs}>
        <RunLabels runs={runs} />
      </ComparisonTable>
      <ComparisonInsight runs={runs} />
      <OverlayChartCard runs={runs} />
      <SegmentsCard runs={runs} />
      <SetupDifferencesCard runs={runs} />
      <SectionHeader title="Runs">
        <TextButton
          label="Clear"
          aria-label="Clear the comparison"
          onPress={() => compareRuns([])}
        />
      </SectionHeader>
      <ComparedRunList runs={runs} />
      <PickerButton runs={runs} variant="secondary" />
    </>
  );
};

const renderContent = (runs) => {
  if (runs.length === 0) return <EmptyComparison />;
  if (runs.length < MIN_COMPARED_RUN_COUNT) return <SingleRun runs={runs} />;
  if (runs.length > MAX_COMPARED_RUN_COUNT) return <RunReplacement runs={runs} />;
  return <Comparison runs={runs} />;
};

export const CompareScreen = ({ navigation }) => {
  const query = useComparedRuns();
  const runs = query.data ?? [];
  const runIds = listRunIds(runs);
  const isComparable =
    runs.length >= MIN_COMPARED_RUN_COUNT && runs.length <= MAX_COMPARED_RUN_COUNT;

  const handleShare = () => navigation.navigate(ROUTES.share, { runIds });

  return (
    <Screen
      title="Compare"
      subtitle={isComparable && describeRuns(runs)}
      action={
        isComparable && <IconButton icon="export-variant" label="Share" onPress={handleShare} />
      }
      contentKey={runIds.join()}
      onBack={navigation.goBack}
    >
      <QueryState query={query}>{renderContent}</QueryState>
    </Screen>
  );
};
