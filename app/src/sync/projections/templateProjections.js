import { createMergeProjection } from "./mergePayload";

export const templateProjections = {
  template: createMergeProjection(() => ({
    version: 1,
    builtIn: false,
    archived: false,
    setupFields: [],
  })),
};
