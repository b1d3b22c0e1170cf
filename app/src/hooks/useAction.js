import { useMutation } from "@tanstack/react-query";
import { showError } from "../components/ui/toasts";

/**
 * Returns `[run, isRunning]` for an asynchronous action started by a tap. A failure shows as a toast;
 * `messagesByCode` is passed to describeError.
 */
export function useAction(action, messagesByCode) {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: (error) => showError(error, messagesByCode),
  });
  return [mutate, isPending];
}
