import { StyleSheet, View } from "react-native";
import { colours, radii } from "../../styles/tokens";
import AppText from "./AppText";

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const [firstLetter = "", ...otherLetters] = words.map((word) => [...word][0]);
  return (firstLetter + (otherLetters.at(-1) ?? "")).toUpperCase();
}

export default function Avatar({ name, size = 40 }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        weight="bold"
        colour="blue"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colours.illustration,
  },
});
