import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "../../styles/tokens";
import Card from "./Card";

const CARD_COUNT = 4;
const LINE_WIDTHS = ["55%", "85%", "35%"];

export default function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (value, index) => (
        <Card key={index} gap="lg">
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: "hidden", gap: spacing.md, padding: spacing.edge },
  line: { height: 14, borderRadius: radii.round, backgroundColor: tones.grey.tint },
});
