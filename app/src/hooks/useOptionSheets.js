import { useDialogs } from "../context/DialogContext";

/** Returns `{ openMenu, resolveOption }`. Both take the `title` and `options` of an OptionSheet. */
export function useOptionSheets() {
  const { chooseOption } = useDialogs();
  return {
    /** Calls the `onPress` of the chosen option. Falsy elements of `options` are skipped. */
    async openMenu(title, options) {
      (await chooseOption({ title, options: options.filter(Boolean) }))?.onPress();
    },

    /** Resolves with the chosen option, without opening a sheet if `options` has one element. */
    async resolveOption(title, options) {
      return options.length === 1 ? options[0] : chooseOption({ title, options });
    },
  };
}
