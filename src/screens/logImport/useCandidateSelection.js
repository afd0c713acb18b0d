import { useState } from "react";

export const isSelectable = ({ status }) => status !== "saved" && status !== "untimed";

/** New candidates start selected. */
export const useCandidateSelection = (candidates) => {
  const [overridesById, setOverridesById] = useState({});

  const selectableCandidates = candidates.filter(isSelectable);
  const selectedCandidates = selectableCandidates.filter(
    ({ id, status }) => overridesById[id] ?? status === "new",
  );

  const setSelected = (changedCandidates, isSelected) =>
    setOverridesById((overrides) => ({
      ...overrides,
      ...Object.fromEntries(changedCandidates.map(({ id }) => [id, isSelected])),
    }));

  return { selectableCandidates, selectedCandidates, setSelected };
};
