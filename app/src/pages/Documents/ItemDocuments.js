import { groupBy } from "@stringline/domain/collections";
import LinkList from "../../components/Document/LinkList";
import { sortByText, useProjects } from "../../hooks/useProjects";
import { useRecords } from "../../hooks/useRecords";

/** Links one item of a template to documents of any current project. */
export default function ItemDocuments({ route }) {
  const { templateId, itemId } = route.params;
  const { projects } = useProjects();
  const documentsByProjectId = groupBy(
    sortByText(useRecords("document").records, "title"),
    (document) => document.projectId,
  );
  const rows = projects
    .filter(({ archived }) => !archived)
    .flatMap((project) =>
      (documentsByProjectId.get(project.id) ?? []).map(({ id, title }) => ({
        id,
        title,
        subtitle: project.name,
        link: { documentId: id, templateId, itemId },
      })),
    );
  return (
    <LinkList
      title="Linked documents"
      subtitle="Each shows in its own project's visits"
      noun="document"
      rows={rows}
    />
  );
}
