import { createMergeProjection } from "./mergePayload";

export const siteProjections = {
  project: createMergeProjection(() => ({
    approvalNumbers: [],
    archived: false,
    holdsSelfChecks: false,
  })),
  site: createMergeProjection(() => ({ lat: null, lng: null, archived: false })),
};
