import { formatCount } from "@stringline/domain/labels";
import { useState } from "react";
import Notice from "../ui/Notice";

const COLLAPSED_COUNT = 3;

export default function ImportWarnings({ warnings }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (warnings.length === 0) return null;
  const lines = (isExpanded ? warnings : warnings.slice(0, COLLAPSED_COUNT)).map(
    ({ row, message }) => (row ? `Row ${row}: ${message}` : message),
  );
  const action = {
    label: isExpanded ? "Show fewer" : "Show all",
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Notice
      tone="amber"
      title={`${formatCount(warnings.length, "thing")} to check`}
      message={lines.join("\n")}
      action={warnings.length > COLLAPSED_COUNT ? action : undefined}
    />
  );
}
