import { useState } from "react";
import { ConfirmModal } from "../../components/ConfirmModal";
import { TuneSheetModal } from "../../components/connected/setup/TuneSheetModal";
import { DeferredContent } from "../../components/DeferredContent";
import { FloatingBar } from "../../components/FloatingBar";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { RecordFallbackScreen } from "../../components/RecordFallbackScreen";
import { Screen } from "../../components/Screen";
import { ROUTES } from "../../constants/routes";
import { RUN_MODES } from "../../constants/runs";
import { useAddToCompare } from "../../hooks/useComparison";
import { useNow } from "../../hooks/useNow";
import { useRunAgain } from "../../hooks/useRunAgain";
import { useDeleteRuns, useTimeslip } from "../../hooks/useRuns";
import { formatDateTime, formatDriverName, joinDetails } from "../../utils/formatting";
import { PassDetails } from "./details/PassDetails";
import { NotesModal } from "./NotesModal";
import { PassSlip } from "./PassSlip";
import { SpeedRunSlip } from "./SpeedRunSlip";

export const TimeslipScreen = ({ navigation, route }) => {
  const query = useTimeslip(route.params.runId);
  const deletion = useDeleteRuns();
  const addToCompare = useAddToCompare();
  const runAgain = useRunAgain();
  const nowMs = useNow();
  const [modalName, setModalName] = useState(null);

  const handleCloseModal = () => setModalName(null);
  const handleDelete = () =>
    deletion.mutate([route.params.runId], { onSuccess: () => navigation.goBack() });

  if (!query.data)
    return <RecordFallbackScreen title="Run" query={query} onBack={navigation.goBack} />;

  const { run } = query.data;
  const runDescription = joinDetails(
    formatDriverName(run.driver),
    run.vehicle.name,
    formatDateTime(run.startedAt, nowMs),
  );
  const actions = [
    { icon: "note-edit-outline", label: "Notes", onPress: () => setModalName("notes") },
    {
      icon: "compare-horizontal",
      label: "Compare",
      "aria-label": "Add to compare",
      onPress: () => addToCompare(run.id),
    },
    {
      icon: "export-variant",
      label: "Share",
      onPress: () => navigation.navigate(ROUTES.share, { runIds: [run.id] }),
    },
    {
      icon: "tune-variant",
      label: "Change",
      "aria-label": "Change setup",
      isDisabled: run.vehicle.deletedAt !== null,
      onPress: () => setModalName("tune"),
    },
  ];
  const handleRunAgain = () => runAgain(run);

  return (
    <Screen
      title={RUN_MODES[run.mode].label}
      subtitle={runDescription}
      action={
        <IconButton
          icon="trash-can-outline"
          label="Delete"
          onPress={() => setModalName("delete")}
        />
      }
      overlay={
        <FloatingBar items={actions} mainAction={{ label: "Run again", onPress: handleRunAgain }} />
      }
      hasFloatingBar
      onBack={navigation.goBack}
    >
      {RUN_MODES[run.mode].hasSplits ? (
        <PassSlip timeslip={query.data} />
      ) : (
        <SpeedRunSlip timeslip={query.data} />
      )}
      <DeferredContent>
        <PassDetails run={run} />
        {run.notes && <Notice icon="note-text-outline" title="Notes" message={run.notes} />}
      </DeferredContent>
      {modalName === "notes" && <NotesModal run={run} onClose={handleCloseModal} />}
      {modalName === "tune" && (
        <TuneSheetModal
          vehicleId={run.vehicleId}
          onClose={handleCloseModal}
          onRun={handleRunAgain}
        />
      )}
      <ConfirmModal
        isVisible={modalName === "delete"}
        title="Delete this run?"
        message="Its timeslip and data are removed from this phone for good."
        confirmLabel="Delete run"
        onConfirm={handleDelete}
        onClose={handleCloseModal}
      />
    </Screen>
  );
};
