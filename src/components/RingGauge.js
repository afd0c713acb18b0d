import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { EASE_MOTION } from "../constants/theme";
import { useAppearance } from "../contexts/AppearanceContext";
import { clampValue } from "../utils/interpolation";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `fraction` is from 0 to 1. A live value sets `isInstant`, because easing would make it lag. */
export const RingGauge = ({ size, fraction, color = "blue", isInstant = false, children }) => {
  const { colors } = useAppearance();
  const strokeWidth = Math.round(6 + size / 26);
  const radius = (size - strokeWidth) / 2;
  const perimeter = 2 * Math.PI * radius;
  const targetOffset = perimeter * (1 - clampValue(fraction, 0, 1));
  const dashOffset = useSharedValue(targetOffset);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    dashOffset.set(isInstant ? targetOffset : withTiming(targetOffset, EASE_MOTION));
  }, [dashOffset, isInstant, targetOffset]);

  const ring = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  return (
    <View style={[styles.gauge, { width: size, height: size, padding: strokeWidth * 2 }]}>
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.separator} />
          <AnimatedCircle
            {...ring}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[perimeter, perimeter]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  gauge: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  ring: { transform: [{ rotate: "-90deg" }] },
});
