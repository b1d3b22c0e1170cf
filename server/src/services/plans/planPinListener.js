import { enqueueCrop, needsCrop } from "./planCrops.js";

/** Queues a crop for each pin that was dropped or moved. */
export default {
  entity: "defect",
  handleChanges(batch, changes) {
    for (const { before, after } of changes)
      if (needsCrop(after) && after.planPosition !== before?.planPosition)
        enqueueCrop(batch, after);
  },
};
