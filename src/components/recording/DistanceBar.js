import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { FINISH_MARK, MARKS } from "../../constants/timing";
import { useAppearance } from "../../contexts/AppearanceContext";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { ProgressBar } from "../ProgressBar";
import { Row } from "../Row";

const LABEL_ALIGNMENTS = ["left", "center", "right"];

export const DistanceBar = ({ distanceM, color }) => {
  const { colors } = useAppearance();
  return (
    <Card style={styles.card}>
      <View style={styles.track}>
        <ProgressBar
          label="Distance"
          fraction={distanceM / FINISH_MARK.distanceM}
          color={color}
          height={16}
        />
        {MARKS.map((mark) => (
          <View
            key={mark.distanceFt}
            style={[
              styles.tick,
              {
                left: `${(100 * mark.distanceM) / FINISH_MARK.distanceM}%`,
                backgroundColor: colors.text,
              },
            ]}
          />
        ))}
      </View>
      <Row gap={0}>
        {MARKS.map((mark, index) => (
          <AppText
            key={mark.distanceFt}
            variant="heading"
            maxScale={1.3}
            color={distanceM >= mark.distanceM ? "text" : "secondaryText"}
            align={LABEL_ALIGNMENTS[index]}
            style={styles.label}
          >
            {mark.distanceFt} ft
          </AppText>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  track: { paddingVertical: 5 },
  tick: { position: "absolute", top: 0, bottom: 0, width: 3, marginLeft: -2, borderRadius: 2 },
  label: { flex: 1 },
});
