import { createContext, useContext } from "react";

export const DialogContext = createContext(null);

/**
 * Returns functions that open a sheet and resolve with the answer, or with null if it is dismissed.
 * Each takes the props of its component:
 *   chooseOption  OptionSheet; resolves with the option
 *   confirm       ConfirmSheet; resolves with true
 *   promptText    PromptSheet; resolves with the text
 *   pickDate      the DatePicker gateway; resolves with a Date
 *   openDialog    any component that takes `onSelect` and `onClose`, then its props
 * `unsavedEditors` is a Set with an entry for each open form or sheet that has unsaved edits.
 */
export function useDialogs() {
  return useContext(DialogContext);
}
