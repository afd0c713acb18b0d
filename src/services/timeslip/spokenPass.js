import { MARKS } from "../../constants/timing";
import { formatSeconds } from "../../utils/formatting";
import { describeEvent, findMainEvent } from "../events/eventTexts";
import { findSplit } from "../runs/splits";
import { describeSegmentFinding } from "./findings";
import { listReferences } from "./references";

const SPOKEN_UNITS = {
  "\u00A0s": "seconds",
  "\u00A0ft": "feet",
  "\u00A0m": "meters",
  "°": "degrees",
};

const spellOutUnits = (text) =>
  text.replace(/\u00A0(s|ft|m)\b|°/g, (symbol) => ` ${SPOKEN_UNITS[symbol]}`);

const describeGain = (run, { name, run: referenceRun }) => {
  const lossMs = run.finishElapsedMs - referenceRun.finishElapsedMs;
  if (lossMs === 0) return `The same as ${name}`;
  return `${formatSeconds(Math.abs(lossMs))} ${lossMs < 0 ? "quicker" : "slower"} than ${name}`;
};

/** Returns the sentences that the voice adds for a RankedRun: its 6 ft time, gain or loss, and finding. */
export const listPassSentences = (rankedRun, units) => {
  const { run } = rankedRun;
  const event = findMainEvent(run);
  const eventText = event && describeEvent(event, units);
  if (run.finishElapsedMs === null) return eventText ? [spellOutUnits(eventText)] : [];

  const [reference] = listReferences(rankedRun);
  const { distanceFt, elapsedMs } = findSplit(run, MARKS[0].distanceFt);
  const segmentFinding = reference && describeSegmentFinding(run, reference);
  return [
    `${distanceFt} foot ${formatSeconds(elapsedMs)}`,
    reference && describeGain(run, reference),
    eventText ?? (!segmentFinding?.isLevel && segmentFinding?.title),
  ]
    .filter(Boolean)
    .map(spellOutUnits);
};
