import { useState } from "react";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { FormSheetModal } from "../../../components/FormSheetModal";
import { QueryState } from "../../../components/QueryState";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { SetupSummary } from "../../../components/setup/SetupSummary";
import { TuneRows } from "../../../components/tune/TuneRows";
import { useCorrectionScope, useCorrectRunSetup } from "../../../hooks/useCorrections";
import { applySetupChanges } from "../../../services/setups/setupValues";
import { listDraftChanges } from "../../../services/setups/tuneDraft";
import { formatCount } from "../../../utils/formatting";

const SCOPE_OPTIONS = [
  { value: true, label: "From this pass on" },
  { value: false, label: "Only this pass" },
];

/** Offers the choice only when later passes or the vehicle's tune could follow the correction. */
const ScopeChoice = ({ scope: { laterRuns, isCurrentSetup }, isLastingChange, onChange }) => {
  const affectedText = [
    laterRuns.length > 0 && formatCount(laterRuns.length, "later pass", "later passes"),
    isCurrentSetup && "the current tune",
  ]
    .filter(Boolean)
    .join(" and ");
  if (affectedText === "") return null;

  return (
    <>
      <SegmentedControl
        label="Apply to"
        options={SCOPE_OPTIONS}
        value={isLastingChange}
        onChange={onChange}
      />
      <AppText variant="detail" color="secondaryText">
        {isLastingChange
          ? `For a change you forgot to enter. Also changes ${affectedText}.`
          : `Does not change ${affectedText}.`}
      </AppText>
    </>
  );
};

export const PassSetupModal = ({ run, onClose }) => {
  const scopeQuery = useCorrectionScope(run);
  const correction = useCorrectRunSetup();
  // Null until the racer starts a correction.
  const [initialSetup, setInitialSetup] = useState(null);
  const [draft, setDraft] = useState({});
  const [isLastingChange, setIsLastingChange] = useState(true);
  const [wasSaveBlocked, setWasSaveBlocked] = useState(false);

  const isCorrecting = initialSetup !== null;
  const { isUnknown } = run.setup;
  const changes = isCorrecting ? listDraftChanges(draft, initialSetup) : [];
  const invalidChange = changes.find(({ error }) => error);

  const handleSave = () => {
    if (invalidChange) return setWasSaveBlocked(true);
    const values = applySetupChanges(initialSetup, changes);
    correction.mutate({ runId: run.id, values, isLastingChange }, { onSuccess: onClose });
  };

  const renderSummary = ({ currentSetup }) => (
    <>
      <SetupSummary setup={run.setup} />
      <Button
        label={isUnknown ? "Enter its setup" : "Correct this setup"}
        icon="pencil-outline"
        variant="secondary"
        onPress={() => setInitialSetup(isUnknown ? currentSetup : run.setup)}
      />
    </>
  );

  const renderEditor = (scope) => (
    <>
      <ScopeChoice scope={scope} isLastingChange={isLastingChange} onChange={setIsLastingChange} />
      {isUnknown && (
        <AppText variant="detail" color="secondaryText">
          These are the current tune’s values. Change what was different.
        </AppText>
      )}
      <TuneRows
        setup={initialSetup}
        draft={draft}
        isErrorForced={wasSaveBlocked}
        onChangeDraft={setDraft}
      />
    </>
  );

  return (
    <FormSheetModal
      title={isCorrecting ? "Correct the setup" : "Setup used"}
      saveLabel={isCorrecting ? "Save correction" : "Done"}
      mutation={correction}
      problem={wasSaveBlocked && invalidChange && `Not saved. Check ${invalidChange.field.label}.`}
      isDirty={changes.length > 0 || (isCorrecting && isUnknown)}
      onSave={handleSave}
      onClose={onClose}
    >
      <QueryState query={scopeQuery}>{isCorrecting ? renderEditor : renderSummary}</QueryState>
    </FormSheetModal>
  );
};
