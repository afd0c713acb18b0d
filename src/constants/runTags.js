/** What the racer saw during a pass. A tag does not affect whether the pass counts. */
export const RUN_TAGS = {
  spun: { label: "Spun" },
  wheelie: { label: "Wheelie" },
  lifted: { label: "Lifted" },
  crossed: { label: "Crossed" },
};
