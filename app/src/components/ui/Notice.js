import { StyleSheet } from "react-native";
import { radii, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Column from "./Column";
import Icon from "./Icon";
import Row from "./Row";
import TextButton from "./TextButton";

const ICONS_BY_TONE = { red: "alert-circle", amber: "warning", green: "checkmark-circle" };

/** An inline message. `action` is the props of a TextButton. */
export default function Notice({
  tone = "blue",
  icon = ICONS_BY_TONE[tone] ?? "information-circle",
  title,
  message,
  action,
  style,
}) {
  return (
    <Row
      role={tone === "red" ? "alert" : undefined}
      align="flex-start"
      style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}
    >
      <Icon name={icon} colour={tone} />
      <Column fill align="flex-start">
        {title ? (
          <AppText variant="label" weight="bold" colour={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="label" colour={tone}>
            {message}
          </AppText>
        ) : null}
        {action && <TextButton style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, borderRadius: radii.control },
  action: { marginBottom: -spacing.lg, marginTop: -spacing.xs },
});
