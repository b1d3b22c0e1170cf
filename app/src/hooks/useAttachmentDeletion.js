import { LONG_DURATION_MS, showError, showErrorMessage, showToast } from "../components/ui/toasts";
import { useWorkspace } from "../context/WorkspaceContext";

const UNDO_WINDOW_MS = LONG_DURATION_MS + 2000;
const DELETED_MESSAGES = { photo: "Photo deleted", voiceNote: "Voice note deleted" };

/**
 * Returns `deleteAttachment(entity, attachment)`, which offers Undo. The server cannot undo a delete,
 * so the op is held in the queue for as long as Undo is on screen.
 */
export function useAttachmentDeletion() {
  const workspace = useWorkspace();
  const { opQueue, clock } = workspace;

  function undoDeletion(op) {
    if (opQueue.get(op.id)) opQueue.remove([op]).catch(showError);
    else showErrorMessage("It is too late to undo this.");
  }

  return async function deleteAttachment(entity, { id, ownerRef }) {
    try {
      const [op] = await workspace.saveEdits([{ entity, recordId: id, op: "delete", ownerRef }]);
      await opQueue.put([{ ...op, retryAt: clock.now().getTime() + UNDO_WINDOW_MS }]);
      showToast(DELETED_MESSAGES[entity], { label: "Undo", onPress: () => undoDeletion(op) });
    } catch (error) {
      showError(error);
    }
  };
}
