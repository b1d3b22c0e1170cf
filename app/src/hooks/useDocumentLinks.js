import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";
import { useRecords } from "./useRecords";

/** Returns `{ isLinked, toggleLink }`. Both take `{ documentId, templateId, itemId }`. */
export function useDocumentLinks() {
  const workspace = useWorkspace();
  const { records } = useRecords("documentLink");
  // Two phones can each create the same link offline.
  const listLinks = ({ documentId, templateId, itemId }) =>
    records.filter(
      (link) =>
        link.documentId === documentId && link.itemId === itemId && link.templateId === templateId,
    );
  const [toggleLink] = useAction((link) => {
    const deletions = listLinks(link).map(({ id }) => ({
      entity: "documentLink",
      recordId: id,
      op: "delete",
    }));
    return deletions.length > 0
      ? workspace.saveEdits(deletions)
      : workspace.createRecord("documentLink", link);
  });
  return { isLinked: (link) => listLinks(link).length > 0, toggleLink };
}
