import Toast from "react-native-toast-message";
import { describeError } from "../../utils/Errors/describeError";

const SHORT_DURATION_MS = 3000;
export const LONG_DURATION_MS = 6000;

/** `action` is `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  Toast.show({
    type: "notice",
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showErrorMessage(message, action) {
  Toast.show({
    type: "notice",
    text1: message,
    props: { action, isError: true },
    visibilityTime: LONG_DURATION_MS,
  });
}

export function showError(error, messagesByCode) {
  if (!error.code) console.error(error);
  showErrorMessage(describeError(error, messagesByCode));
}
