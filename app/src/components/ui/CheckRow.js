import Icon from "./Icon";
import ListRow from "./ListRow";

/** A ListRow that is ticked or unticked by a tap. */
export default function CheckRow({ isChecked, ...props }) {
  const box = (
    <Icon
      name={isChecked ? "checkbox" : "square-outline"}
      size={24}
      colour={isChecked ? "primary" : "inputBorder"}
    />
  );
  return (
    <ListRow role="checkbox" aria-checked={isChecked} leading={box} trailing={null} {...props} />
  );
}
