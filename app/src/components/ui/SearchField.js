import { StyleSheet, TextInput } from "react-native";
import { colours, MIN_TOUCH_SIZE, radii, spacing, tones, typography } from "../../styles/tokens";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Row from "./Row";

/** Inside a sheet, pass the SheetTextInput gateway as `Input`. */
export default function SearchField({ label, value, onChangeText, Input = TextInput, ...props }) {
  return (
    <Row style={styles.field}>
      <Icon name="search" size={18} colour="secondaryText" />
      <Input
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...props}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          colour="secondaryText"
          onPress={() => onChangeText("")}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radii.control, backgroundColor: tones.grey.tint },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: typography.body.fontSize,
    color: colours.text,
  },
});
