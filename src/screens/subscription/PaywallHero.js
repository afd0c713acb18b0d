import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { RingGauge } from "../../components/RingGauge";
import { SPACING } from "../../constants/theme";

/** In a shorter window, the ring would push the plans out of view. */
const MIN_WINDOW_HEIGHT_FOR_RING = 800;

export const PaywallHero = ({ isCompact }) => {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      {!isCompact && height >= MIN_WINDOW_HEIGHT_FOR_RING && (
        <RingGauge size={104} fraction={0.78}>
          <Icon name="flag-checkered" size={40} />
        </RingGauge>
      )}
      <AppText role="heading" variant="largeTitle" align="center">
        Record every pass
      </AppText>
      <AppText variant="detail" color="secondaryText" align="center">
        History, compare, export and backup stay free. Recording needs a logger, sold separately.
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({ hero: { gap: SPACING.sm } });
