import { formatInteger } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { colours, radii, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";

/** Counts that act as filters. Each of `tiles` is `{ label, count, colour, isSelected, onPress }`. */
export default function CountTiles({ tiles }) {
  return (
    <Row align="stretch">
      {tiles.map(({ label, count, colour, isSelected, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}, ${count}`}
          aria-selected={isSelected}
          style={[styles.tile, isSelected && styles.selected]}
          onPress={onPress}
        >
          <AppText variant="title" colour={count > 0 ? colour : "text"} maxFontSizeMultiplier={1.4}>
            {formatInteger(count)}
          </AppText>
          <AppText variant="caption" colour="secondaryText" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colours.screen,
    borderRadius: radii.control,
    backgroundColor: colours.screen,
  },
  selected: { borderColor: colours.primary, backgroundColor: tones.blue.tint },
});
