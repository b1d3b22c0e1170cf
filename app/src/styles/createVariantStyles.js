import { StyleSheet } from "react-native";

/** Returns a style sheet with one style per key of `values`, which sets `property` to its value. */
export function createVariantStyles(property, values) {
  const entries = Array.isArray(values)
    ? values.map((value) => [value, value])
    : Object.entries(values);
  return StyleSheet.create(
    Object.fromEntries(entries.map(([key, value]) => [key, { [property]: value }])),
  );
}
