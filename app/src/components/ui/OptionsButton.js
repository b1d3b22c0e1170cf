import { useDialogs } from "../Modal/DialogProvider";
import IconButton from "./IconButton";

/** A header button that opens `options`, each with its own `onPress`. Falsy elements are skipped. */
export default function OptionsButton({ title, label, options }) {
  const { chooseOption } = useDialogs();

  async function handlePress() {
    (await chooseOption({ title, options: options.filter(Boolean) }))?.onPress();
  }

  return <IconButton icon="ellipsis-horizontal" label={label} onPress={handlePress} />;
}
