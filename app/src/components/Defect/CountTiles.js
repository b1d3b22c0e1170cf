import { formatInteger } from "@stringline/domain/labels";
import { StyleSheet } from "react-native";
import { colours, MAX_FITTED_FONT_SCALE, radii, spacing, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";

/**
 * Counts that act as filters. Each of `tiles` is `{ label, count, colour, isSelected, onPress }`;
 * `count` is undefined until it is known.
 */
export default function CountTiles({ tiles }) {
  return (
    <Row align="stretch">
      {tiles.map(({ label, count, colour, isSelected, onPress }) => (
        <Touchable
          key={label}
          aria-label={count === undefined ? label : `${label}, ${count}`}
          aria-selected={isSelected}
          style={[styles.tile, isSelected && styles.selected]}
          onPress={onPress}
        >
          <AppText
            variant="title"
            colour={count > 0 ? colour : "text"}
            maxFontSizeMultiplier={MAX_FITTED_FONT_SCALE}
          >
            {count === undefined ? "–" : formatInteger(count)}
          </AppText>
          <AppText
            variant="caption"
            colour="secondaryText"
            maxFontSizeMultiplier={MAX_FITTED_FONT_SCALE}
          >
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
