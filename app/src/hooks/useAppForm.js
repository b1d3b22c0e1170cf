import { zodResolver } from "@hookform/resolvers/zod";
import { pickProperties } from "@stringline/domain/collections";
import { useEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { showError } from "../components/ui/toasts";
import { describeError } from "../utils/Errors/describeError";

/**
 * react-hook-form over a zod `schema`, with `submit()` added. A failure of `onSubmit` keeps what was
 * typed, and shows under the field that `fieldsByErrorCode` names, or else above the form.
 * `submit(argument)` passes its argument to `onSubmit` after the values.
 */
export function useAppForm({
  schema,
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
  messagesByCode,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [initialValues] = useState(defaultValues);
  const isSubmittingRef = useRef(false);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  async function saveValues(values, argument) {
    try {
      await onSubmit(values, argument);
    } catch (error) {
      // The user left while the save was in flight.
      if (!isMountedRef.current) return showError(error, messagesByCode);
      if (!error.code) console.error(error);
      form.setError(fieldsByErrorCode[error.code] ?? "root", {
        message: describeError(error, messagesByCode),
      });
    }
  }

  async function submit(argument) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit((values) => saveValues(values, argument))();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  /** Only what the user changed, so that a save cannot undo an edit that arrived meanwhile. */
  function pickEditedValues(values) {
    const isEdited = (name) =>
      JSON.stringify(form.getValues(name)) !== JSON.stringify(initialValues[name]);
    return pickProperties(values, Object.keys(values).filter(isEdited));
  }

  return { ...form, submit, pickEditedValues, isSubmittingRef };
}
