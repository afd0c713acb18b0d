import { useState } from "react";

/** New candidates start selected; saved ones cannot be selected. */
export const useCandidateSelection = (candidates) => {
  const [overridesById, setOverridesById] = useState({});

  const selectableCandidates = candidates.filter(({ status }) => status !== "saved");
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
