import { useCallback, useEffect, useRef, useState } from "react";
import { showError } from "../components/ui/toasts";
import { useRun } from "../context/RunContext";
import { useSaveOnExit } from "./useSaveOnExit";

const DEBOUNCE_MS = 800;

/**
 * Returns the props of a text input that saves itself through `saveText`: after a pause in typing, on
 * blur, on unmount and on backgrounding. After a failed save the text stays, for the next flush.
 */
export function useDraftText(savedText, saveText) {
  const { draftFlushers } = useRun();
  const [draftText, setDraftText] = useState(null);
  const pendingRef = useRef(null);

  const flushDraft = useCallback(async () => {
    const pending = pendingRef.current;
    if (!pending) return true;
    pendingRef.current = null;
    clearTimeout(pending.timer);
    try {
      await pending.saveText(pending.text);
      setDraftText((text) => (text === pending.text ? null : text));
      return true;
    } catch (error) {
      pendingRef.current ??= pending;
      showError(error);
      return false;
    }
  }, []);

  useSaveOnExit(flushDraft);
  useEffect(() => {
    draftFlushers.add(flushDraft);
    return () => void draftFlushers.delete(flushDraft);
  }, [draftFlushers, flushDraft]);

  function handleChangeText(text) {
    clearTimeout(pendingRef.current?.timer);
    pendingRef.current = { text, saveText, timer: setTimeout(flushDraft, DEBOUNCE_MS) };
    setDraftText(text);
  }

  return { value: draftText ?? savedText, onChangeText: handleChangeText, onBlur: flushDraft };
}
