import { useState } from "react";
import { Button } from "../../components/Button";
import { SectionHeader } from "../../components/SectionHeader";
import { useToast } from "../../contexts/ToastContext";
import { useNow } from "../../hooks/useNow";
import { useReuseSetup } from "../../hooks/useVehicles";
import { ReuseSetupModal } from "./ReuseSetupModal";
import { SetupHistoryCard } from "./SetupHistoryCard";

/** The setups of a getVehiclePage result, each with its results and verdict. */
export const SetupHistory = ({ page, onLoadEarlier }) => {
  const nowMs = useNow();
  const reuse = useReuseSetup();
  const showToast = useToast();
  const [setupToReuse, setSetupToReuse] = useState(null);

  const handleReuse = () => {
    setSetupToReuse(null);
    reuse.mutate(setupToReuse, {
      onSuccess: () => showToast({ text: "That setup is current again." }),
    });
  };

  const { vehicle, setupHistory, hasEarlierSetups, consistencyMs } = page;

  return (
    <>
      <SectionHeader title="Setup history" />
      {setupHistory.map((entry, index) => (
        <SetupHistoryCard
          key={entry.setup.id}
          entry={entry}
          nowMs={nowMs}
          isCurrent={index === 0}
          consistencyMs={consistencyMs}
          onReuse={() => setSetupToReuse(entry.setup)}
        />
      ))}
      {hasEarlierSetups && (
        <Button label="Show earlier setups" variant="secondary" onPress={onLoadEarlier} />
      )}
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
