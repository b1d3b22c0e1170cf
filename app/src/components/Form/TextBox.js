import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colours, MIN_TOUCH_SIZE, spacing, typography } from "../../styles/tokens";
import FieldFrame, { controlStyles } from "./FieldFrame";

/** A labelled text input outside a form. Inside a sheet, pass the SheetTextInput gateway as `Input`. */
export default function TextBox({
  label,
  isOptional,
  hint,
  error,
  trailing,
  Input = TextInput,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error} style={style}>
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          error && controlStyles.invalid,
        ]}
      >
        <Input
          aria-label={label}
          placeholderTextColor={colours.secondaryText}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: typography.body.fontSize,
    color: colours.text,
  },
  multiline: {
    minHeight: 2 * MIN_TOUCH_SIZE,
    paddingVertical: spacing.lg,
    textAlignVertical: "top",
  },
});
