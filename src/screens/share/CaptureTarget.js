import { StyleSheet, View } from "react-native";

/**
 * A copy of the image that is laid out but not seen, for capturing through viewRef. The preview
 * cannot serve: a capture can inherit its scale and its position between pixels.
 */
export const CaptureTarget = ({ viewRef, children }) => (
  <View aria-hidden style={styles.clip}>
    <View ref={viewRef} collapsable={false} style={styles.origin}>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  clip: { position: "absolute", left: 0, top: 0, width: 0, height: 0, overflow: "hidden" },
  origin: { position: "absolute", left: 0, top: 0 },
});
