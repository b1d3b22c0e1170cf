import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { colours, MIN_TOUCH_SIZE, radii, spacing, tones } from "../../styles/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";
import TextButton from "./TextButton";

/** Clears a footer or the tab bar. */
const BOTTOM_OFFSET = 84;

function ToastContent({ text1: message, props: { action, isError }, isVisible }) {
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [isVisible, message]);

  if (!isVisible) return null;

  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <Row role="alert" style={[styles.toast, isError && styles.error]}>
      <Icon name={isError ? "alert-circle" : "checkmark-circle"} colour="inverseText" />
      <AppText variant="label" weight="medium" colour="inverseText" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          colour={isError ? "inverseText" : "bannerAction"}
          onPress={handleAction}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG = { notice: (params) => <ToastContent {...params} /> };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: "92%",
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.card,
    borderRadius: radii.control,
    backgroundColor: colours.banner,
  },
  error: { backgroundColor: tones.red.text },
  message: { flex: 1, paddingVertical: spacing.md },
});
