import { useOptionSheets } from "../../hooks/useOptionSheets";
import IconButton from "./IconButton";

/** A header button that opens `options`, each with its own `onPress`. Falsy elements are skipped. */
export default function OptionsButton({ title, label, options }) {
  const { openMenu } = useOptionSheets();

  return (
    <IconButton icon="ellipsis-horizontal" label={label} onPress={() => openMenu(title, options)} />
  );
}
