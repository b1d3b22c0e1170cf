import { attachmentProjections } from "./attachmentProjections";
import { defectProjections } from "./defectProjections";
import { inspectionProjections } from "./inspectionProjections";
import { createMergeProjection } from "./mergePayload";
import { siteProjections } from "./siteProjections";
import { templateProjections } from "./templateProjections";

/**
 * A projection, `(record, op, context) => record`, shows a pending op on the record that it targets.
 * It must be idempotent, because the cached record may already hold the op's effect. `context` has
 * `userId`, `userName` and `getRecord(entity, id)`.
 */
const PROJECTIONS = {
  ...attachmentProjections,
  ...defectProjections,
  ...inspectionProjections,
  ...siteProjections,
  ...templateProjections,
};

const mergePayload = createMergeProjection();

export function projectOp(record, op, context) {
  return (PROJECTIONS[op.entity] ?? mergePayload)(record, op, context);
}
