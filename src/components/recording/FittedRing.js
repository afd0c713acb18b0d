import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { RingGauge } from "../RingGauge";

const MAX_SIZE = 310;
const MIN_SIZE = 150;

/** A RingGauge as large as the free space allows. */
export const FittedRing = ({ maxSize = MAX_SIZE, ...props }) => {
  const { width, height, handleLayout } = useLayoutSize({ width: MIN_SIZE, height: MIN_SIZE });
  return (
    <View style={[styles.area, { maxHeight: maxSize + 40 }]} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <RingGauge size={Math.min(width, height, maxSize)} {...props} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_SIZE },
  content: { justifyContent: "center" },
});
