import { range } from "d3-array";
import Svg, { Circle, G, Line, Path, Rect } from "react-native-svg";
import { LAMP_COLORS, THEME_COLORS } from "../../constants/theme";

const WIDTH = 360;
const HEIGHT = 150;
const CENTER_X = WIDTH / 2;
const FINISH = { left: 132, y: 30, squareSize: 6, columnCount: 16 };
const CAR_CENTERS_X = { left: 98, right: 262 };
const LAMP_KINDS = ["stage", "amber", "amber", "amber", "green"];
const COLORS = THEME_COLORS.dark;

export const DRAG_STRIP_ASPECT_RATIO = WIDTH / HEIGHT;

const FinishBanner = () =>
  range(FINISH.columnCount).map((column) => (
    <Rect
      key={column}
      x={FINISH.left + column * FINISH.squareSize}
      y={FINISH.y - (1 + (column % 2)) * FINISH.squareSize}
      width={FINISH.squareSize}
      height={FINISH.squareSize}
      fill={COLORS.text}
    />
  ));

/** A car from behind. Without a color it is the outline of an empty lane. */
const Car = ({ x, color }) => {
  const outline = color ? {} : { stroke: COLORS.secondaryText, strokeDasharray: [3, 3] };
  const paint = (fill) => ({ fill: color ? fill : COLORS.card, ...outline });
  return (
    <G transform={`translate(${x} 84)`}>
      <Rect x={-43} y={30} width={20} height={26} rx={5} {...paint(COLORS.background)} />
      <Rect x={23} y={30} width={20} height={26} rx={5} {...paint(COLORS.background)} />
      <Path d="M-28 20 L-19 2 Q0 -2 19 2 L28 20 Z" {...paint(COLORS[color])} />
      <Rect x={-39} y={19} width={78} height={26} rx={8} {...paint(COLORS[color])} />
      {color && (
        <>
          <Path d="M-21 16 L-15 5 Q0 3 15 5 L21 16 Z" fill={COLORS.card} />
          <Rect x={-43} y={17} width={86} height={5} rx={2.5} fill={COLORS.text} />
          <Rect x={-32} y={29} width={17} height={5} rx={2.5} fill={COLORS.card} />
          <Rect x={15} y={29} width={17} height={5} rx={2.5} fill={COLORS.card} />
        </>
      )}
    </G>
  );
};

/** The lamps of one side of the tree, which are lit while that lane has a racer. */
const Lamps = ({ x, isLit }) =>
  LAMP_KINDS.map((kind, index) => (
    <Circle
      key={index}
      cx={x}
      cy={56 + 15 * index}
      r={kind === "stage" ? 3.5 : 5.5}
      fill={LAMP_COLORS[kind][isLit ? "lit" : "unlit"]}
    />
  ));

/** A two-lane strip at night. `carColors` holds a theme color, or null, for `left` and `right`. */
export const DragStrip = ({ carColors }) => (
  <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
    <Rect width={WIDTH} height={HEIGHT} fill={COLORS.card} />
    <Path
      d={`M${FINISH.left} ${FINISH.y} H${WIDTH - FINISH.left} L${WIDTH + 20} ${HEIGHT + 2} H-20 Z`}
      fill={COLORS.separator}
      stroke={COLORS.inputBorder}
      strokeWidth={2}
    />
    <Line
      x1={CENTER_X}
      x2={CENTER_X}
      y1={FINISH.y}
      y2={HEIGHT}
      stroke={COLORS.secondaryText}
      strokeWidth={2}
    />
    <FinishBanner />
    <Rect x={CENTER_X - 18} y={46} width={36} height={81} rx={9} fill={COLORS.background} />
    <Lamps x={CENTER_X - 8} isLit={carColors.left !== null} />
    <Lamps x={CENTER_X + 8} isLit={carColors.right !== null} />
    <Car x={CAR_CENTERS_X.left} color={carColors.left} />
    <Car x={CAR_CENTERS_X.right} color={carColors.right} />
  </Svg>
);
