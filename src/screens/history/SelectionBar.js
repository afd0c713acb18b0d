import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ConfirmModal } from "../../components/ConfirmModal";
import { FloatingBar } from "../../components/FloatingBar";
import { MAX_COMPARED_RUN_COUNT, MIN_COMPARED_RUN_COUNT } from "../../constants/comparison";
import { ROUTES } from "../../constants/routes";
import { useToast } from "../../contexts/ToastContext";
import { useCompareRuns } from "../../hooks/useComparison";
import { useDeleteRuns } from "../../hooks/useRuns";
import { formatCount } from "../../utils/formatting";

/** The actions on History's selected runs. */
export const SelectionBar = ({ runIds, onDeleted }) => {
  const navigation = useNavigation();
  const compareRuns = useCompareRuns();
  const deletion = useDeleteRuns();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const countText = formatCount(runIds.length, "run");
  const isEmpty = runIds.length === 0;
  const isOverLimit = runIds.length > MAX_COMPARED_RUN_COUNT;

  const handleDelete = () =>
    deletion.mutate(runIds, {
      onSuccess: () => {
        showToast({ text: `${countText} deleted` });
        onDeleted();
      },
    });

  const items = [
    {
      icon: "compare-horizontal",
      label: "Compare",
      isDisabled: runIds.length < MIN_COMPARED_RUN_COUNT || isOverLimit,
      onPress: () => compareRuns(runIds),
    },
    {
      icon: "export-variant",
      label: "Share",
      isDisabled: isEmpty || isOverLimit,
      onPress: () => navigation.navigate(ROUTES.share, { runIds }),
    },
    {
      icon: "file-delimited-outline",
      label: "Export",
      isDisabled: isEmpty,
      onPress: () => navigation.navigate(ROUTES.export, { runIds }),
    },
    {
      icon: "trash-can-outline",
      label: "Delete",
      color: "red",
      isDisabled: isEmpty || deletion.isPending,
      onPress: () => setIsConfirming(true),
    },
  ];

  return (
    <>
      <FloatingBar items={items} />
      <ConfirmModal
        isVisible={isConfirming}
        title={`Delete ${countText}?`}
        message="Each timeslip and its data are removed from this phone for good."
        confirmLabel={`Delete ${countText}`}
        onConfirm={handleDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
