import { getReadableTextColour } from "@stringline/domain/colour";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { BRAND_COLOURS } from "../../styles/brandColours";
import { MIN_TOUCH_SIZE, radii } from "../../styles/tokens";
import FieldFrame from "../Form/FieldFrame";
import TextField from "../Form/TextField";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";

const SWATCH_SIZE = 38;

/** Accepts a colour typed or pasted with spaces, without its "#", or in lower case. */
function normaliseColour(text) {
  return `#${text.replace(/[#\s]/g, "").toUpperCase()}`;
}

export default function BrandColourField({ name }) {
  const { field } = useController({ name });
  return (
    <>
      <FieldFrame label="Colour">
        <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
          {Object.entries(BRAND_COLOURS).map(([label, colour]) => {
            const isSelected = field.value.toUpperCase() === colour;
            return (
              <Touchable
                key={colour}
                role="radio"
                aria-label={label}
                aria-checked={isSelected}
                style={styles.target}
                onPress={() => field.onChange(colour)}
              >
                <View style={[styles.swatch, { backgroundColor: colour }]}>
                  {isSelected && (
                    <Icon name="checkmark" style={{ color: getReadableTextColour(colour) }} />
                  )}
                </View>
              </Touchable>
            );
          })}
        </View>
      </FieldFrame>
      <TextField
        name={name}
        label="Colour code"
        hint="A pale colour is darkened where it is used for text."
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(text) => field.onChange(normaliseColour(text))}
        nextName="footer"
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap" },
  target: { width: "20%", height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
