import { isDeepStrictEqual } from "node:util";
import { groupBy, pickProperties } from "@stringline/domain/collections";
import { addConflict } from "./conflicts.js";

/** Returns the names in `values` whose value differs from that of `record`. */
export function listChangedFields(record, values) {
  return Object.keys(values).filter(
    (name) => values[name] !== undefined && !isDeepStrictEqual(values[name], record[name]),
  );
}

/**
 * Applies `values` to an existing record: the later updatedAt wins per field group, and a device's
 * later op always beats its own earlier one. A losing value goes into a conflict notice.
 * `fieldGroups` maps a field to its group's name; an unlisted field is its own group.
 */
export function mergeFields(
  batch,
  op,
  { entity, recordId = op.recordId, values, fieldGroups = {} },
) {
  const record = batch.get(entity, recordId);
  const fieldVersions = { ...record.fieldVersions };
  const changes = {};
  for (const [group, names] of groupBy(Object.keys(values), (name) => fieldGroups[name] ?? name)) {
    const groupValues = pickProperties(values, names);
    const current = fieldVersions[group];
    const isLater = !current || op.updatedAt >= current.updatedAt;
    if (isLater || current.deviceId === op.deviceId) {
      Object.assign(changes, groupValues);
      fieldVersions[group] = {
        updatedAt: isLater ? op.updatedAt : current.updatedAt,
        deviceId: op.deviceId,
        userId: batch.userId,
      };
    } else if (listChangedFields(record, groupValues).length > 0) {
      addConflict(batch, op, {
        kind: "field",
        recordId,
        kept: { userId: current.userId, values: pickProperties(record, names) },
        replaced: { userId: batch.userId, values: groupValues },
      });
    }
  }
  return Object.keys(changes).length > 0
    ? batch.update(entity, recordId, { ...changes, fieldVersions })
    : record;
}
