import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { FittedNumber } from "../../components/FittedNumber";
import { Row } from "../../components/Row";
import { Separator } from "../../components/Separator";

/** `figures` holds { label, value, unit?, color?, detail? }. */
export const FigureRow = ({ figures }) => (
  <>
    <Separator />
    <Row>
      {figures.map(({ label, detail, ...number }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" color="secondaryText" align="center">
            {label}
          </AppText>
          <FittedNumber {...number} size={20} />
          {detail && (
            <AppText variant="caption" color="secondaryText" align="center" isNumeric>
              {detail}
            </AppText>
          )}
        </View>
      ))}
    </Row>
  </>
);

const styles = StyleSheet.create({ figure: { flex: 1, minWidth: 0 } });
