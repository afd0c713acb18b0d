import { useId } from "react";
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { BRAND_MARK } from "../constants/brand";

export const BrandMark = ({ size }) => {
  const gradientId = useId();
  const { gradientColors, color, transform, strokeWidth, strokePath, fillPath } = BRAND_MARK;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {gradientColors.map((stopColor, index) => (
            <Stop key={stopColor} offset={index} stopColor={stopColor} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={23} fill={`url(#${gradientId})`} />
      <G transform={transform}>
        <Path d={strokePath} fill="none" stroke={color} strokeWidth={strokeWidth} />
        <Path d={fillPath} fill={color} />
      </G>
    </Svg>
  );
};
