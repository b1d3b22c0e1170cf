import { formatCount } from "@stringline/domain/labels";

export function getDefectsTone(openDefects) {
  if (openDefects.length === 0) return "green";
  return openDefects.some(({ severity }) => severity === "critical" || severity === "high")
    ? "red"
    : "amber";
}

export function describeOpenDefects(openDefects) {
  return openDefects.length > 0
    ? formatCount(openDefects.length, "open defect")
    : "No open defects";
}
