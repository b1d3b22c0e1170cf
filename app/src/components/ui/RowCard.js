import { Children } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import Card from "./Card";
import ListRow from "./ListRow";
import Row from "./Row";

/** A ListRow as a card of its own. `children` are chips under the subtitle. */
export default function RowCard({ children, ...props }) {
  return (
    <Card style={styles.card}>
      <ListRow {...props}>
        {Children.toArray(children).length > 0 && (
          <Row wrap gap="xs" style={styles.chips}>
            {children}
          </Row>
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  chips: { marginTop: spacing.sm },
});
