import { StyleSheet, View } from "react-native";
import { radii, TONE_BY_VALUE, tones } from "../../../styles/tokens";
import AppText from "../../ui/AppText";

export default function ItemNumber({ number, result }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[TONE_BY_VALUE[result] ?? "blue"].solid }]}>
      <AppText variant="caption" weight="bold" colour="inverseText">
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: radii.round,
  },
});
