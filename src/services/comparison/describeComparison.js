import { maxIndex, sort } from "d3-array";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { formatDuration } from "../../utils/formatting";
import { getRunWarning, isCountedRun, isSpeedRun } from "../runs/runResults";
import { describeSegment, getSegmentDurationMs, isCompletePass, listSegments } from "./segments";

const describeGain = ({ gainMs, leadMs, letter, range }) => {
  const [gain, lead] = [gainMs, leadMs].map(formatDuration);
  if (gainMs > leadMs) {
    const loss = formatDuration(gainMs - leadMs);
    return `It gained ${gain} on ${letter} ${range} and lost ${loss} elsewhere, to finish ${lead} quicker.`;
  }
  return `${gainMs === leadMs ? "All" : gain} of its ${lead} lead over ${letter} came ${range}.`;
};

const describePasses = ([first, second]) => {
  const leadMs = second.finishElapsedMs - first.finishElapsedMs;
  if (leadMs === 0) {
    return {
      title: `${first.letter} and ${second.letter} ran the same ET`,
      message: `Both reached 132\u00A0ft in ${formatDuration(first.finishElapsedMs)}.`,
    };
  }

  const segments = listSegments([first, second]);
  const gainsMs = segments.map(
    (segment) => getSegmentDurationMs(second, segment) - getSegmentDurationMs(first, segment),
  );
  const segmentIndex = maxIndex(gainsMs);
  const { name, range } = describeSegment(segments[segmentIndex]);
  return {
    title: `${first.letter} gained it ${name}`,
    message: describeGain({ gainMs: gainsMs[segmentIndex], leadMs, letter: second.letter, range }),
  };
};

const describeSpeedRuns = ([first, second], units) => {
  const firstSpeed = units.formatSpeed(first.resultSpeedKmh);
  // Subtracts the displayed values, so that the sentence agrees with the table.
  const lead = Number(firstSpeed) - Number(units.formatSpeed(second.resultSpeedKmh));
  const topSpeed = `${firstSpeed}\u00A0${units.speedLabel}`;
  if (lead === 0) {
    return {
      title: `${first.letter} and ${second.letter} were equally fast`,
      message: `Both topped out at ${topSpeed}.`,
    };
  }
  return {
    title: `${first.letter} was fastest`,
    message: `It topped out at ${topSpeed}, ${lead.toFixed(1)}\u00A0${units.speedLabel} more than ${second.letter}.`,
  };
};

const addLetters = (runs) =>
  runs.map((run, index) => ({ ...run, letter: COMPARISON_MARKERS[index].letter }));

const joinCaveats = (letteredRuns) =>
  letteredRuns
    .filter((run) => !isCountedRun(run))
    .map((run) => {
      const caveats = [
        getRunWarning(run)?.label.toLowerCase(),
        run.isExcluded && "not\u00A0counted",
      ];
      return `${run.letter}\u00A0${caveats.filter(Boolean).join(" and ")}`;
    })
    .join(", ");

/** Returns "A degraded, C not counted", or "" when every run is counted. */
export const describeCaveats = (runs) => joinCaveats(addLetters(runs));

/** The caveats go in the title, because it can be read without the message. */
const addCaveats = ({ title, message }, describedRuns) => {
  const caveats = joinCaveats(describedRuns);
  return { title: caveats ? `${title} (${caveats})` : title, message, hasCaveat: caveats !== "" };
};

const describeMissingResults = (runs) => {
  if (runs.every(isSpeedRun)) {
    return {
      title: "No speeds to compare",
      message: "It takes two Speed Runs with a recorded top speed.",
    };
  }
  const pass = runs.find(isCompletePass);
  const runKind = runs.some(isSpeedRun) ? "A Speed Run" : "An incomplete pass";
  return {
    title: pass ? `Only ${pass.letter} has an ET` : "No ET to compare",
    message: `${runKind} has no splits, so compare these runs by speed and G.`,
  };
};

/**
 * Returns { title, message, hasCaveat }: where the quickest pass gained on the second quickest, else
 * which Speed Run was fastest, else why the runs have no results in common.
 */
export const describeComparison = (runs, units) => {
  const letteredRuns = addLetters(runs);
  const passes = sort(letteredRuns.filter(isCompletePass), (run) => run.finishElapsedMs).slice(
    0,
    2,
  );
  if (passes.length === 2) return addCaveats(describePasses(passes), passes);

  const speedRuns = sort(
    letteredRuns.filter((run) => isSpeedRun(run) && run.resultSpeedKmh > 0),
    (run) => -run.resultSpeedKmh,
  ).slice(0, 2);
  if (speedRuns.length === 2) return addCaveats(describeSpeedRuns(speedRuns, units), speedRuns);

  return { ...describeMissingResults(letteredRuns), hasCaveat: false };
};
