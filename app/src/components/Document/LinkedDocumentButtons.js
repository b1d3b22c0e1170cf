import { useWorkspaceValue } from "../../context/WorkspaceContext";
import { useOpenDocument } from "../../hooks/useDocumentFiles";
import { useCachedRecord, useEntityLoad } from "../../hooks/useRecords";
import TextButton from "../ui/TextButton";

function LinkedDocumentButton({ documentId }) {
  const document = useCachedRecord("document", documentId);
  const [openDocument, isOpening] = useOpenDocument();
  return (
    document && (
      <TextButton
        icon={isOpening ? "cloud-download-outline" : "document-attach-outline"}
        label={document.title}
        aria-busy={isOpening}
        disabled={isOpening}
        onPress={() => openDocument(document)}
      />
    )
  );
}

const documentIdsByLinkList = new WeakMap();

/** Memoised per list, because every card of a run asks after every edit. */
function indexDocumentIds(links) {
  if (!documentIdsByLinkList.has(links)) {
    const idsByItem = new Map();
    for (const { templateId, itemId, documentId } of links) {
      const key = `${templateId}/${itemId}`;
      idsByItem.set(key, (idsByItem.get(key) ?? new Set()).add(documentId));
    }
    documentIdsByLinkList.set(links, idsByItem);
  }
  return documentIdsByLinkList.get(links);
}

/** A TextButton for each document of the project that is linked to the template's item. */
export default function LinkedDocumentButtons({ projectId, templateId, itemId }) {
  useEntityLoad("document");
  useEntityLoad("documentLink");
  const joinedIds = useWorkspaceValue(({ view }) =>
    [...(indexDocumentIds(view.listRecords("documentLink")).get(`${templateId}/${itemId}`) ?? [])]
      .filter((documentId) => view.getRecord("document", documentId)?.projectId === projectId)
      .join(),
  );
  return joinedIds
    ? joinedIds
        .split(",")
        .map((documentId) => <LinkedDocumentButton key={documentId} documentId={documentId} />)
    : null;
}
