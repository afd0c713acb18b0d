import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { ListCard } from "../../components/ListCard";
import { SectionHeader } from "../../components/SectionHeader";
import { MAX_COMPARED_RUN_COUNT } from "../../constants/comparison";
import { useCompareRuns, useRemoveComparedRunOnLeave } from "../../hooks/useComparison";
import { ComparedRunRow } from "./ComparedRunRow";

/** Offers to put the last of `runs` in the place of one of a full selection. Leaving declines. */
export const RunReplacement = ({ runs }) => {
  const compareRuns = useCompareRuns();
  const addedRun = runs.at(-1);
  useRemoveComparedRunOnLeave(addedRun.id);

  const comparedRuns = runs.slice(0, MAX_COMPARED_RUN_COUNT);
  const runIds = comparedRuns.map((run) => run.id);
  const handleReplace = (runId) =>
    compareRuns(runIds.map((id) => (id === runId ? addedRun.id : id)));

  return (
    <>
      <ListCard>
        <ComparedRunRow run={addedRun} />
      </ListCard>
      <SectionHeader title="Which run does it replace?" />
      <AppText variant="detail" color="secondaryText">
        Compare takes four runs at most.
      </AppText>
      <ListCard>
        {comparedRuns.map((run, runIndex) => (
          <ComparedRunRow
            key={run.id}
            run={run}
            runIndex={runIndex}
            trailing={
              <AppText variant="label" color="blue">
                Replace
              </AppText>
            }
            onPress={() => handleReplace(run.id)}
          />
        ))}
      </ListCard>
      <Button label="Keep these four" variant="secondary" onPress={() => compareRuns(runIds)} />
      <Button
        label="Start over with the new run"
        variant="secondary"
        onPress={() => compareRuns([addedRun.id])}
      />
    </>
  );
};
