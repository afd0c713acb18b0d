import { extent, max } from "d3-array";
import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import { downsamplePoints } from "../../utils/downsampling";
import { clampValue } from "../../utils/interpolation";

export const AXIS_FONT_SIZE = 12;
export const BAND_OPACITY = 0.18;
/** The style of a series that is drawn for reference, behind the main one. */
export const GHOST_STYLE = { color: "secondaryText", dashPattern: [2, 5] };
const CHARACTER_WIDTH = 7.4;
const MARGIN = { top: 10, right: 8, bottom: 24 };
const TICK_COUNT = 3;

/** Keeps each label inside the chart, and blanks one that would overlap its right-hand neighbour. */
export const layOutXTicks = (ticks, scaleX, width) => {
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
export const buildChartGeometry = ({
  series,
  bands = [],
  xTicks,
  xUnit,
  includesZero,
  width,
  height,
}) => {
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
  const formatX = scaleX.tickFormat(TICK_COUNT + 1);
  const ticks =
    xTicks ??
    scaleX
      .ticks(TICK_COUNT + 1)
      .map((value) => ({ value, label: `${value === 0 ? 0 : formatX(value)} ${xUnit}` }));

  const getX = (point) => scaleX(point.x);
  const getY = (point) => scaleY(point.y);
  return {
    scaleX,
    scaleY,
    bounds: { left, right, top: MARGIN.top, bottom },
    bands: bands.map(({ startX, endX, color }) => {
      const [startPx, endPx] = [startX, endX].map((x) => clampValue(scaleX(x), left, right));
      return { x: startPx, width: endPx - startPx, color };
    }),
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
