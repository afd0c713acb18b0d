import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { AppText } from "../AppText";
import { FittedNumber } from "../FittedNumber";
import { Icon } from "../Icon";
import { FittedRing } from "./FittedRing";

export const RunStatusText = ({ title, message }) => (
  <View style={styles.text}>
    <AppText role="heading" variant="largeTitle" maxScale={1.1} align="center">
      {title}
    </AppText>
    <AppText color="secondaryText" maxScale={1.2} align="center">
      {message}
    </AppText>
  </View>
);

/** One status that reads at arm's length: a ring around an icon or a figure, and a large title. */
export const RunStatus = ({
  icon,
  figure,
  color = "blue",
  fraction = 1,
  isInstant,
  title,
  message,
}) => (
  <>
    <FittedRing maxSize={240} fraction={fraction} color={color} isInstant={isInstant}>
      {figure ? (
        <FittedNumber {...figure} size={64} />
      ) : (
        <Icon name={icon} color={color} size={84} />
      )}
    </FittedRing>
    <RunStatusText title={title} message={message} />
  </>
);

const styles = StyleSheet.create({ text: { gap: SPACING.sm } });
