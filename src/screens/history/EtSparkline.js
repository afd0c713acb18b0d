import { extent, minIndex } from "d3-array";
import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";
import Svg, { Circle, Path } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";

const WIDTH = 84;
const HEIGHT = 36;
const DOT_RADIUS = 4;
/** The least range of the y axis, so that a consistent day draws a flat line. */
const MIN_RANGE_MS = 50;

/** Draws two or more ETs from left to right, quicker ones lower, with a dot on the quickest. */
export const EtSparkline = ({ elapsedTimesMs }) => {
  const { colors } = useAppearance();
  const [minMs, maxMs] = extent(elapsedTimesMs);
  const marginMs = Math.max(MIN_RANGE_MS - (maxMs - minMs), 0) / 2;
  const scaleX = scaleLinear([0, elapsedTimesMs.length - 1], [DOT_RADIUS, WIDTH - DOT_RADIUS]);
  const scaleY = scaleLinear(
    [minMs - marginMs, maxMs + marginMs],
    [HEIGHT - DOT_RADIUS, DOT_RADIUS],
  );
  const points = elapsedTimesMs.map((elapsedMs, index) => [scaleX(index), scaleY(elapsedMs)]);
  const [dotX, dotY] = points[minIndex(elapsedTimesMs)];

  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path
        d={line()(points)}
        fill="none"
        stroke={colors.blue}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={dotX} cy={dotY} r={DOT_RADIUS} fill={colors.green} />
    </Svg>
  );
};
