/** Returns a projection that merges the payload into the record, over `getDefaults` when it is new. */
export function createMergeProjection(getDefaults = () => ({})) {
  return function mergePayload(record, op, context) {
    if (op.op === "delete") return undefined;
    if (record) return { ...record, ...op.payload };
    if (!op.isCreate) return undefined;
    return {
      id: op.recordId,
      createdByUserId: context.userId,
      createdAt: op.updatedAt,
      updatedAt: op.updatedAt,
      ...getDefaults(op, context),
      ...op.payload,
    };
  };
}
