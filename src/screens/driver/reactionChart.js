import { minIndex } from "d3-array";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { formatDuration } from "../../utils/formatting";

const MAX_TICK_COUNT = 4;

/** One tick on the first start of a day, for at most MAX_TICK_COUNT days that include the latest. */
const listDayTicks = (starts, nowMs) => {
  const ticks = starts.flatMap(({ startedAt }, index) => {
    if (index > 0 && isSameDay(startedAt, starts[index - 1].startedAt)) return [];
    const label = isSameDay(startedAt, nowMs) ? "Today" : format(startedAt, "MMM d");
    return { value: index, label };
  });
  const stride = Math.ceil(ticks.length / MAX_TICK_COUNT);
  return ticks.filter((_, index) => (ticks.length - 1 - index) % stride === 0);
};

/** Returns the LineChart props for reaction in seconds against the index in `starts`. */
export const buildReactionChart = (starts, nowMs) => {
  const bestIndex = minIndex(starts, (start) => start.reactionMs);
  const points = starts.map(({ reactionMs }, index) => ({
    x: index,
    y: reactionMs / 1000,
    color: index === bestIndex ? "green" : undefined,
  }));
  const [firstTime, lastTime, bestTime] = [0, -1, bestIndex].map((index) =>
    formatDuration(starts.at(index).reactionMs),
  );

  return {
    xTicks: listDayTicks(starts, nowMs),
    series: [{ key: "reaction", color: "blue", points, hasFill: true, hasDots: true }],
    summary: `Chart of the last ${starts.length} reactions, from ${firstTime} to ${lastTime}. The best is ${bestTime}.`,
  };
};
