import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme";
import { AppText } from "./AppText";
import { FittedNumber } from "./FittedNumber";
import { Row } from "./Row";
import { Separator } from "./Separator";

/** A table of figures. `rows` holds { label, cells: [{ value, color }] }, one cell for each header. */
export const DataTable = ({ headers, rows }) => (
  <View>
    <Row gap={SPACING.sm} style={styles.row} aria-hidden>
      <View style={styles.label} />
      {headers.map((header) => (
        <AppText
          key={header}
          variant="caption"
          color="secondaryText"
          align="right"
          maxScale={1.1}
          style={styles.cell}
        >
          {header}
        </AppText>
      ))}
    </Row>
    {rows.map(({ label, cells }) => (
      <Fragment key={label}>
        <Separator />
        <Row
          accessible
          aria-label={[
            label,
            ...cells.map(({ value }, index) => `${headers[index]}: ${value}`),
          ].join(". ")}
          gap={SPACING.sm}
          style={styles.row}
        >
          <AppText variant="detail" color="secondaryText" maxScale={1.2} style={styles.label}>
            {label}
          </AppText>
          {cells.map((cell, index) => (
            <FittedNumber
              key={headers[index]}
              {...cell}
              size={17}
              minLength={5}
              align="right"
              style={styles.cell}
            />
          ))}
        </Row>
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  label: { width: 50 },
  cell: { flex: 1 },
});
