import { useState } from "react";
import { Button } from "../../components/Button";
import { TuneSheetModal } from "../../components/connected/setup/TuneSheetModal";
import { SectionHeader } from "../../components/SectionHeader";
import { TextButton } from "../../components/TextButton";
import { useToast } from "../../contexts/ToastContext";
import { useNow } from "../../hooks/useNow";
import { useReuseSetup } from "../../hooks/useVehicles";
import { ReuseSetupModal } from "./ReuseSetupModal";
import { SetupHistoryCard } from "./SetupHistoryCard";

/** The setups of a getVehiclePage result, with the actions that add one. */
export const SetupHistory = ({ page, onLoadEarlier }) => {
  const nowMs = useNow();
  const reuse = useReuseSetup();
  const showToast = useToast();
  const [isEditing, setIsEditing] = useState(false);
  const [setupToReuse, setSetupToReuse] = useState(null);

  const handleReuse = () => {
    setSetupToReuse(null);
    reuse.mutate(setupToReuse, {
      onSuccess: () => showToast({ text: "That setup is current again." }),
    });
  };

  const { vehicle, setupHistory, hasEarlierSetups, bestPass, bestSpeedRun } = page;
  // A verdict compares ETs, which Speed Runs do not have.
  const hasOnlySpeedRuns = bestPass === null && bestSpeedRun !== null;

  return (
    <>
      <SectionHeader title="Setup history">
        <TextButton label="Change setup" variant="detail" onPress={() => setIsEditing(true)} />
      </SectionHeader>
      {setupHistory.map((entry, index) => (
        <SetupHistoryCard
          key={entry.setup.id}
          entry={entry}
          nowMs={nowMs}
          isCurrent={index === 0}
          hasVerdict={entry.previousSetup !== null && !hasOnlySpeedRuns}
          onReuse={() => setSetupToReuse(entry.setup)}
        />
      ))}
      {hasEarlierSetups && (
        <Button label="Show earlier setups" variant="secondary" onPress={onLoadEarlier} />
      )}
      {isEditing && <TuneSheetModal vehicleId={vehicle.id} onClose={() => setIsEditing(false)} />}
      {setupToReuse && (
        <ReuseSetupModal
          vehicle={vehicle}
          setup={setupToReuse}
          onConfirm={handleReuse}
          onClose={() => setSetupToReuse(null)}
        />
      )}
    </>
  );
};
