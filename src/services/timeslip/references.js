/**
 * @typedef {object} Reference A pass that another is compared with.
 * @property {"best" | "last"} key
 * @property {string} label For the switch and the table: "vs best".
 * @property {string} title For a legend: "Best".
 * @property {string} name For a sentence: "your best".
 * @property {import("../runs/runTypes").RunDetails} run
 */

export const getBestName = (isPersonalBest) =>
  isPersonalBest ? "your previous best" : "your best";

/** Returns the References that a RankedRun has, with the default first. */
export const listReferences = ({ isPersonalBest, bestRun, lastPass }) =>
  [
    {
      key: "best",
      label: "vs best",
      title: isPersonalBest ? "Previous best" : "Best",
      name: getBestName(isPersonalBest),
      run: bestRun,
    },
    { key: "last", label: "vs last", title: "Last pass", name: "the last pass", run: lastPass },
  ].filter(({ run }) => run);
