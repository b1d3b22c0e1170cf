import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../styles/tokens";
import Icon from "./Icon";

function IconTile({ icon, tone = "blue", size = 40 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={size / 2} colour={tone} />
    </View>
  );
}

export default memo(IconTile);

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radii.control },
});
