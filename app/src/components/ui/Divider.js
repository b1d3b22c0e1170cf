import { StyleSheet, View } from "react-native";
import { colours } from "../../styles/tokens";

export default function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: colours.divider },
});
