import { StyleSheet } from "react-native";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

export default function TopicList({ topics }) {
  return (
    <Card>
      {topics.map((topic, index) => (
        <Row key={index} align="flex-start">
          <Icon name="checkmark-circle" colour="green" />
          <AppText variant="label" style={styles.topic}>
            {topic}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  topic: { flex: 1 },
});
