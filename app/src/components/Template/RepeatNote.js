import { StyleSheet } from "react-native";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

/** Says what a repeatable section repeats for. Renders nothing for any other section. */
export default function RepeatNote({ section }) {
  if (!section.repeatable) return null;
  const labels = (section.setupFields ?? []).map(({ label }) => label);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="repeat" size={18} colour="purple" />
      <AppText variant="label" colour="purple" style={styles.text}>
        {[`Once per ${section.instanceLabel?.toLowerCase() || "location"}`, ...labels].join(" · ")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
