import { useOptionSheets } from "../../hooks/useOptionSheets";
import IconButton from "../ui/IconButton";

/** A header button that opens `options`, each with its own `onPress`. Falsy elements are skipped. */
export default function OptionsButton({ title, options, ...props }) {
  const { openMenu } = useOptionSheets();
  return (
    <IconButton icon="ellipsis-horizontal" onPress={() => openMenu(title, options)} {...props} />
  );
}
