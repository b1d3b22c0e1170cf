import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import Card from "./Card";
import Divider from "./Divider";

/** A card of ListRows with dividers between them. Renders nothing without children. */
export default function ListCard({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0 },
});
