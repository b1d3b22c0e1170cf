import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import AppText from "./AppText";
import Row from "./Row";
import TextButton from "./TextButton";

/** `detail` is text on the right; `action` is the props of a TextButton there instead. */
export default function SectionHeader({ title, detail, action, colour = "grey" }) {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="label" weight="bold" colour={colour} style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" colour="secondaryText">
          {detail}
        </AppText>
      ) : null}
      {action && <TextButton style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, paddingHorizontal: 2 },
  title: { flex: 1 },
  action: { marginVertical: -spacing.card },
});
