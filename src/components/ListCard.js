import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Separator } from "./Separator";

/** A card of rows with separators between them. */
export const ListCard = ({ children, style }) => (
  <Card style={[styles.card, style]}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Separator />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({ card: { paddingVertical: 2, gap: 0 } });
