import { StyleSheet } from "react-native";
import { SPACING } from "../constants/theme";
import { AppText } from "./AppText";
import { Row } from "./Row";

export const SectionHeader = ({ title, children }) => (
  <Row isSpread style={styles.header}>
    <AppText role="heading" variant="section">
      {title}
    </AppText>
    {children}
  </Row>
);

const styles = StyleSheet.create({ header: { marginTop: SPACING.sm } });
