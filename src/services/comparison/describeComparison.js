import { maxIndex, sort } from "d3-array";
import { COMPARISON_MARKERS } from "../../constants/comparison";
import { formatDuration } from "../../utils/formatting";
import { isSpeedRun } from "../runs/runResults";
import { describeSegment, getSegmentDurationMs, isCompletePass, listSegments } from "./segments";

const describeGain = ({ gainMs, leadMs, letter, range }) => {
  const [gain, lead] = [gainMs, leadMs].map(formatDuration);
  if (gainMs > leadMs) {
    const loss = formatDuration(gainMs - leadMs);
    return `It gained ${gain} on ${letter} ${range} and lost ${loss} elsewhere, to finish ${lead} quicker.`;
  }
  return `${gainMs === leadMs ? "All" : gain} of its ${lead} lead over ${letter} came ${range}.`;
};

const describePasses = (passes) => {
  const [first, second] = sort(passes, (run) => run.finishElapsedMs);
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

const describeSpeedRuns = (speedRuns, units) => {
  const [first, second] = sort(speedRuns, (run) => -run.resultSpeedKmh);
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

/**
 * Returns { title, message }: where the quickest pass gained on the second quickest, else which
 * Speed Run was fastest, else why the runs have no times in common.
 */
export const describeComparison = (runs, units) => {
  const letteredRuns = runs.map((run, index) => ({
    ...run,
    letter: COMPARISON_MARKERS[index].letter,
  }));
  const passes = letteredRuns.filter(isCompletePass);
  if (passes.length > 1) return describePasses(passes);

  const speedRuns = letteredRuns.filter(isSpeedRun);
  if (speedRuns.length > 1) return describeSpeedRuns(speedRuns, units);

  const runKind = speedRuns.length > 0 ? "A Speed Run" : "An incomplete pass";
  return {
    title: passes.length === 1 ? `Only ${passes[0].letter} has an ET` : "No ET to compare",
    message: `${runKind} has no splits, so compare these runs by speed and G.`,
  };
};
