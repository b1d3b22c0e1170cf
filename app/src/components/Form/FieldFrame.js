import { useContext, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { FormScrollContext } from "../../context/FormScrollContext";
import { colours, MIN_TOUCH_SIZE, radii, spacing } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";

/**
 * A control's label above it, and its error or hint below. For a control that cannot take the focus,
 * pass the form field's ref as `fieldRef`, and a refused submit scrolls to it.
 */
export default function FieldFrame({
  label,
  isOptional = false,
  hint,
  error,
  style,
  fieldRef,
  children,
}) {
  const frameRef = useRef(null);
  const scrollToView = useContext(FormScrollContext);
  useImperativeHandle(fieldRef, () => ({ focus: () => scrollToView?.(frameRef.current) }));

  return (
    <Column ref={frameRef} collapsable={false} style={[styles.frame, style]}>
      {label ? (
        <AppText variant="label" weight="medium">
          {label}
          {isOptional && (
            <AppText variant="label" weight="regular" colour="secondaryText">
              {" (optional)"}
            </AppText>
          )}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} colour="red" />
          <AppText variant="label" colour="red" style={styles.error}>
            {error}
          </AppText>
        </Row>
      ) : null}
      {hint && !error ? (
        <AppText variant="label" colour="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const controlStyles = StyleSheet.create({
  box: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  invalid: { borderColor: colours.fail, boxShadow: `0 0 0 1px ${colours.fail}` },
  disabled: { borderColor: colours.buttonBorder, backgroundColor: colours.screen },
});

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flex: 1 },
});
