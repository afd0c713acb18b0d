import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { ListCard } from "../../components/ListCard";
import { Row } from "../../components/Row";
import { SPACING } from "../../constants/theme";

const BENEFITS = [
  { icon: "timer-outline", color: "blue", label: "6, 66 and 132 ft timeslips" },
  { icon: "traffic-light", color: "green", label: "Starting tree and Head-to-Head" },
  { icon: "rocket-launch", color: "purple", label: "Speed Runs with route map" },
];

export const BenefitList = () => (
  <ListCard>
    {BENEFITS.map(({ icon, color, label }) => (
      <Row key={label} style={styles.row}>
        <Icon name={icon} color={color} />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      </Row>
    ))}
  </ListCard>
);

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md }, label: { flex: 1 } });
