import { useNavigation } from "@react-navigation/native";
import { getLatestVersion, listPlanPages } from "@stringline/domain/documents";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useDocumentUpload } from "../../hooks/useDocumentFiles";
import { useProjectDocuments, useRenderingPoll } from "../../hooks/useDocuments";
import { useCanMaintainProjects } from "../../hooks/useProjects";
import { colours, spacing } from "../../styles/tokens";
import { formatDate } from "../../utils/Date/dates";
import { DOCUMENT_KIND_ICONS, DOCUMENT_KIND_LABELS } from "../../utils/Documents/documentText";
import { createSearchMatcher } from "../../utils/Search/matchesSearch";
import MediaImage from "../Media/MediaImage";
import ProjectRecordList from "../Project/ProjectRecordList";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import RowCard from "../ui/RowCard";
import SearchField from "../ui/SearchField";
import UploadStatus, { hasUploadStatus } from "./UploadStatus";

const MAX_DOCUMENTS_WITHOUT_SEARCH = 8;
const THUMBNAIL_SIZE = 56;

function DocumentCard({ document }) {
  const navigation = useNavigation();
  const version = getLatestVersion(document);
  const [firstPage] = listPlanPages(version);
  return (
    <RowCard
      leading={
        firstPage ? (
          <MediaImage url={firstPage.thumbnailUrl} label="" style={styles.thumbnail} />
        ) : (
          <IconTile icon={DOCUMENT_KIND_ICONS[document.kind]} size={THUMBNAIL_SIZE} />
        )
      }
      title={document.title}
      subtitle={`${DOCUMENT_KIND_LABELS[document.kind]} · Version ${version.n}\n${formatDate(version.at)}`}
      onPress={() => navigation.navigate("DocumentDetail", { documentId: document.id })}
    >
      {hasUploadStatus(version) && <UploadStatus version={version} />}
    </RowCard>
  );
}

export default function ProjectDocuments({ project }) {
  const navigation = useNavigation();
  const canAdd = useCanMaintainProjects() && !project.archived;
  const { documents, isLoading, error } = useProjectDocuments(project.id);
  const { pickFile } = useDocumentUpload();
  const [searchText, setSearchText] = useState("");
  const matchesSearch = createSearchMatcher(searchText);
  const [addDocument] = useAction(async () => {
    const file = await pickFile();
    if (file) navigation.navigate("DocumentForm", { projectId: project.id, file });
  });
  useRenderingPoll(documents);

  return (
    <>
      {(documents.length > MAX_DOCUMENTS_WITHOUT_SEARCH || searchText !== "") && (
        <Column style={styles.search}>
          <SearchField label="Search documents" value={searchText} onChangeText={setSearchText} />
        </Column>
      )}
      <ProjectRecordList
        data={documents.filter(({ title, kind }) =>
          matchesSearch(title, DOCUMENT_KIND_LABELS[kind]),
        )}
        isLoading={isLoading}
        error={error}
        empty={
          documents.length > 0
            ? { icon: "search-outline", title: "No matches", message: "Try another title." }
            : {
                icon: "documents-outline",
                title: "No documents yet",
                message: "Plans and certificates kept here open on site, even with no signal.",
              }
        }
        addLabel="Upload a document"
        onAdd={canAdd && addDocument}
        renderItem={({ item }) => <DocumentCard document={item} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.edge, paddingTop: spacing.lg },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 1,
    borderColor: colours.divider,
  },
});
