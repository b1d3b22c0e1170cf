import { createVariantStyles } from "./createVariantStyles";
import { spacing } from "./tokens";

const POSITIONS = ["flex-start", "center", "flex-end"];

export const gapStyles = createVariantStyles("gap", spacing);
export const alignStyles = createVariantStyles("alignItems", [...POSITIONS, "stretch", "baseline"]);
export const justifyStyles = createVariantStyles("justifyContent", [
  ...POSITIONS,
  "space-between",
  "space-around",
]);
