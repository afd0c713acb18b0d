import { extent, max } from "d3-array";
import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import { downsamplePoints } from "../../utils/downsampling";

export const AXIS_FONT_SIZE = 12;
const CHARACTER_WIDTH = 7.4;
const MARGIN = { top: 10, right: 8, bottom: 24 };
const TICK_COUNT = 3;

/** Keeps each label inside the chart, and blanks one that would overlap its right-hand neighbour. */
const layOutXTicks = (ticks, scaleX, width) => {
  let availableRight = Infinity;
  return ticks.reduceRight((laidOutTicks, { value, label }) => {
    const halfWidth = (label.length * CHARACTER_WIDTH) / 2;
    const labelX = Math.min(scaleX(value), width - halfWidth);
    const isLabelVisible = labelX + halfWidth <= availableRight;
    if (isLabelVisible) availableRight = labelX - halfWidth;
    return [
      { value, x: scaleX(value), labelX, label: isLabelVisible ? label : "" },
      ...laidOutTicks,
    ];
  }, []);
};

/** Computes everything that a LineChart draws apart from its cursor. */
export const buildChartGeometry = ({ series, xTicks, xUnit, includesZero, width, height }) => {
  const drawnSeries = series.map((entry) => ({
    ...entry,
    points: downsamplePoints(entry.points, (point) => point.y),
  }));
  const points = drawnSeries.flatMap((entry) => entry.points);

  const [minY, maxY] = extent([...points.map((point) => point.y), ...(includesZero ? [0] : [])]);
  const bottom = height - MARGIN.bottom;
  const scaleY = scaleLinear([minY, maxY > minY ? maxY : minY + 1], [bottom, MARGIN.top]).nice(
    TICK_COUNT,
  );
  const yTicks = scaleY
    .ticks(TICK_COUNT)
    .map((value) => ({ y: scaleY(value), label: scaleY.tickFormat(TICK_COUNT)(value) }));

  const left = max(yTicks, (tick) => tick.label.length) * CHARACTER_WIDTH + 10;
  const right = width - MARGIN.right;
  const scaleX = scaleLinear(
    extent(points, (point) => point.x),
    [left, right],
  );
  const [minX, maxX] = scaleX.domain();
  const ticks =
    xTicks ?? scaleX.ticks(TICK_COUNT + 1).map((value) => ({ value, label: `${value} ${xUnit}` }));

  const getX = (point) => scaleX(point.x);
  const getY = (point) => scaleY(point.y);
  return {
    scaleX,
    scaleY,
    bounds: { left, right, top: MARGIN.top, bottom },
    yTicks,
    xTicks: layOutXTicks(
      ticks.filter(({ value }) => value >= minX && value <= maxX),
      scaleX,
      width,
    ),
    series: drawnSeries.map((entry) => ({
      ...entry,
      linePath: line(getX, getY)(entry.points),
      areaPath: entry.hasFill
        ? area(getX, includesZero ? scaleY(0) : bottom, getY)(entry.points)
        : null,
    })),
  };
};
