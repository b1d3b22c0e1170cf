import { getLatestVersion, listPlanPages } from "@stringline/domain/documents";
import { formatCount } from "@stringline/domain/labels";
import DocumentLinks from "../../components/Document/DocumentLinks";
import DocumentSummary from "../../components/Document/DocumentSummary";
import VersionList from "../../components/Document/VersionList";
import Footer from "../../components/Screen/Footer";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import Screen from "../../components/Screen/Screen";
import ScrollBody from "../../components/Screen/ScrollBody";
import StackHeader from "../../components/Screen/StackHeader";
import Button from "../../components/ui/Button";
import OptionsButton from "../../components/ui/OptionsButton";
import SectionHeader from "../../components/ui/SectionHeader";
import { showToast } from "../../components/ui/toasts";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import {
  UPLOAD_MESSAGES,
  useDocumentUpload,
  useOpenDocument,
  useVersionFile,
} from "../../hooks/useDocumentFiles";
import { useRenderingPoll } from "../../hooks/useDocuments";
import { useCanMaintainProjects } from "../../hooks/useProjects";
import { useCachedRecord, useRecord } from "../../hooks/useRecords";

function DocumentContent({ navigation, document }) {
  const { id: documentId, title } = document;
  const workspace = useWorkspace();
  const { confirm } = useDialogs();
  const project = useCachedRecord("project", document.projectId);
  const canEdit = useCanMaintainProjects();
  const { pickFile, saveVersion } = useDocumentUpload();
  const [openDocument, isOpening] = useOpenDocument();
  const [openFile] = useVersionFile("openFile");
  const [shareFile, isSharing] = useVersionFile("shareFile");
  const version = getLatestVersion(document);
  const hasPages = listPlanPages(version).length > 0;
  useRenderingPoll([document]);

  const [addVersion, isAddingVersion] = useAction(async () => {
    const file = await pickFile();
    const isConfirmed =
      file &&
      (await confirm({
        title: `Upload version ${version.n + 1}?`,
        message: `${file.fileName} becomes the current version. Version ${version.n} is kept, marked superseded${hasPages ? ", with its pins" : ""}.`,
        confirmLabel: "Upload",
      }));
    if (isConfirmed) await saveVersion(file, { recordId: documentId, title });
  }, UPLOAD_MESSAGES);

  const [deleteDocument] = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${title}?`,
      message: `Its ${formatCount(document.versions.length, "version")} and its links go for everyone.${hasPages ? " Pinned defects keep their picture of the spot." : ""}`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await workspace.deleteRecord("document", documentId);
    showToast("Document deleted");
  });

  const options = [
    hasPages && {
      value: "original",
      icon: "open-outline",
      label: "Open the original file",
      onPress: () => openFile(version),
    },
    canEdit && {
      value: "edit",
      icon: "create-outline",
      label: "Edit title and kind",
      onPress: () => navigation.navigate("DocumentForm", { documentId }),
    },
    canEdit && {
      value: "delete",
      icon: "trash-outline",
      label: "Delete document",
      isDestructive: true,
      onPress: deleteDocument,
    },
  ];

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={project?.name}
          actions={
            options.some(Boolean) && (
              <OptionsButton title={title} label="Document options" options={options} />
            )
          }
        />
      }
      footer={
        <Footer>
          <Button
            fill
            variant="secondary"
            icon="share-outline"
            label="Share"
            isLoading={isSharing}
            onPress={() => shareFile(version)}
          />
          <Button
            fill
            label={hasPages ? "View plan" : "Open"}
            isLoading={isOpening}
            onPress={() => openDocument(document)}
          />
        </Footer>
      }
    >
      <ScrollBody>
        <DocumentSummary document={document} />
        <SectionHeader
          title="Versions"
          action={
            canEdit && {
              icon: "cloud-upload-outline",
              label: "New version",
              disabled: isAddingVersion,
              onPress: addVersion,
            }
          }
        />
        <VersionList document={document} />
        <DocumentLinks document={document} isEditable={canEdit} />
      </ScrollBody>
    </Screen>
  );
}

export default function DocumentDetail({ navigation, route }) {
  const query = useRecord("document", route.params.documentId);
  if (!query.record) return <RecordPlaceholder title="Document" query={query} />;
  return <DocumentContent navigation={navigation} document={query.record} />;
}
