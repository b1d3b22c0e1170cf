import { createOpEntries } from "./createOp";
import { UNSENT_STATE } from "./opStates";

/**
 * Puts `edits` and `uploads` in the queues' memory. Returns `{ ops, storageEntries, undo }`. If an
 * edit is malformed, it throws and leaves the queues unchanged.
 */
export function stageEdits({ opQueue, uploadQueue, view, clock, createId }, edits, uploads) {
  const undoSteps = [];
  const storageEntries = [];
  const undo = () => undoSteps.forEach((undoStep) => undoStep());

  function stageEntries(queue, entries) {
    undoSteps.unshift(queue.putInMemory(entries));
    storageEntries.push(...queue.toStorageEntries(entries));
  }

  function stageEdit(edit) {
    const entries = createOpEntries(edit, {
      id: createId(),
      sequence: opQueue.allocateSequence(),
      updatedAt: clock.now().toISOString(),
      pendingOps: opQueue.list(),
      getRecord: (entity, id) => view.getRecord(entity, id),
    });
    stageEntries(opQueue, entries);
    return entries[0];
  }

  try {
    // Uploads first: iOS writes the entries one by one, and a record must not outlive its file's entry.
    for (const upload of uploads)
      stageEntries(uploadQueue, [
        { ...upload, ...UNSENT_STATE, sequence: uploadQueue.allocateSequence() },
      ]);
    return { ops: edits.map(stageEdit), storageEntries, undo };
  } catch (error) {
    undo();
    throw error;
  }
}
