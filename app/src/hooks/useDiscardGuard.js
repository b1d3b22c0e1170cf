import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useDialogs } from "../components/Modal/DialogProvider";

/**
 * Asks before the page is left with unsaved edits, by the back button, a swipe or Android back.
 * While `isSavingRef.current` is true it does not ask, so that a save can navigate at once.
 */
export function useDiscardGuard(hasUnsavedEdits, isSavingRef) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const shouldLeave =
      isSavingRef?.current ||
      (await confirm({
        title: "Discard your changes?",
        message: "What you entered here hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });
}
