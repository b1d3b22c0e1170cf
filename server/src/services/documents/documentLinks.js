import { groupBy } from "@stringline/domain/collections";

/** Returns `templates` with `docIds` on each item, derived from the organisation's links. */
export async function addDocumentIds(recordSet, templates) {
  await recordSet.loadBy(
    "documentLink",
    "templateId",
    templates.map(({ id }) => id),
  );
  const linksByItem = groupBy(
    recordSet.listAll("documentLink"),
    ({ templateId, itemId }) => `${templateId}/${itemId}`,
  );
  const listDocumentIds = (template, item) => [
    ...new Set(linksByItem.get(`${template.id}/${item.id}`)?.map(({ documentId }) => documentId)),
  ];
  return templates.map((template) => ({
    ...template,
    sections: template.sections.map((section) => ({
      ...section,
      items: section.items.map((item) => ({ ...item, docIds: listDocumentIds(template, item) })),
    })),
  }));
}
