import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useId } from "react";
import { useDialogs } from "../context/DialogContext";

const DISCARD_QUESTION = {
  title: "Discard your changes?",
  message: "What you entered here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/** Returns a function that runs its `leave` argument, after a question if `hasUnsavedEdits`. */
export function useConfirmedDiscard(hasUnsavedEdits) {
  const { confirm, unsavedEditors } = useDialogs();
  const editorId = useId();
  useEffect(() => {
    if (hasUnsavedEdits) unsavedEditors.add(editorId);
    return () => void unsavedEditors.delete(editorId);
  }, [hasUnsavedEdits, unsavedEditors, editorId]);

  return async (leave) => {
    if (!hasUnsavedEdits || (await confirm(DISCARD_QUESTION))) leave();
  };
}

/** For an action that replaces every page. The function resolves with true if it may proceed. */
export function useConfirmDiscardAll() {
  const { confirm, unsavedEditors } = useDialogs();
  return async () => unsavedEditors.size === 0 || Boolean(await confirm(DISCARD_QUESTION));
}

/**
 * Asks before the page is left with unsaved edits, by the back button, a swipe or Android back.
 * While `isSavingRef.current` is true it does not ask, so that a save can navigate at once.
 */
export function useDiscardGuard(hasUnsavedEdits, isSavingRef) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmedDiscard(hasUnsavedEdits);
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isSavingRef?.current) leave();
    else confirmDiscard(leave);
  });
}
