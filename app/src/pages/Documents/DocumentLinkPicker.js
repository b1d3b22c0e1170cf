import LinkList from "../../components/Document/LinkList";
import { useCachedRecord } from "../../hooks/useRecords";

/** Links one document to items of a template. */
export default function DocumentLinkPicker({ route }) {
  const { documentId, templateId } = route.params;
  const document = useCachedRecord("document", documentId);
  const template = useCachedRecord("template", templateId);
  const rows = (template?.sections ?? [])
    .flatMap((section) => section.items.map((item) => ({ item, section })))
    .map(({ item, section }, index) => ({
      id: item.id,
      title: item.text,
      subtitle: `Item ${index + 1} · ${section.title}`,
      link: { documentId, templateId, itemId: item.id },
    }));
  return (
    <LinkList
      title={template?.name}
      subtitle={`Link to ${document?.title ?? "the document"}`}
      noun="item"
      rows={rows}
    />
  );
}
