import { StyleSheet } from "react-native";
import { spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import FieldFrame, { controlStyles } from "./FieldFrame";

/** A labelled box that shows `text` and opens a picker. */
export default function SelectBox({
  label,
  isOptional,
  hint,
  error,
  text,
  placeholder = "Choose",
  icon = "chevron-down",
  disabled = false,
  style,
  fieldRef,
  onPress,
}) {
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={error}
      style={style}
      fieldRef={fieldRef}
    >
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        disabled={disabled}
        style={[
          controlStyles.box,
          error && controlStyles.invalid,
          disabled && controlStyles.disabled,
        ]}
        onPress={onPress}
      >
        <AppText colour={text ? "text" : "secondaryText"} style={styles.text}>
          {text || placeholder}
        </AppText>
        {!disabled && <Icon name={icon} size={18} colour="secondaryText" />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
