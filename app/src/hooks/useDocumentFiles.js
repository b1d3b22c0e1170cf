import { useNavigation } from "@react-navigation/native";
import { getLatestVersion, listPlanPages } from "@stringline/domain/documents";
import { MAX_TITLE_LENGTH } from "@stringline/domain/limits";
import { showErrorMessage } from "../components/ui/toasts";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { describeSizeProblem } from "../utils/Documents/documentText";
import { AppError } from "../utils/Errors/AppError";
import { useAction } from "./useAction";

const DOWNLOAD_MESSAGES = {
  offline: "This file isn't on your phone yet. Connect to download it.",
  not_found: "This file hasn't finished uploading from the phone that added it.",
};

/** Returns `{ pickFile, saveVersion }`. */
export function useDocumentUpload() {
  const { documentPicker, files } = useGateways();
  const workspace = useWorkspace();

  /** Resolves with the picked file, or with null if there is none or it is refused. */
  async function pickFile() {
    const file = await documentPicker.pickDocument();
    const problem = file && describeSizeProblem(file.sizeBytes);
    if (problem) showErrorMessage(problem);
    return problem ? null : file;
  }

  /** Queues `file` as a version of the document `recordId`. With `values`, it creates the document. */
  async function saveVersion(file, { recordId, title, values }) {
    const upload = await workspace.media.saveFile({ uri: file.uri }, "document");
    // Some Android document providers report no size, so the copy is checked too.
    if (describeSizeProblem(upload.sizeBytes)) {
      await files.deleteFile(workspace.media.getPath(upload.url));
      throw new AppError(
        "invalid_file_size",
        `file size ${upload.sizeBytes} is 0 or exceeds MAX_DOCUMENT_BYTES`,
      );
    }
    const version = {
      id: workspace.createId(),
      fileUrl: upload.url,
      fileName: file.fileName.slice(-MAX_TITLE_LENGTH),
      mimeType: file.mimeType || null,
      sizeBytes: upload.sizeBytes,
    };
    await workspace.saveEdits(
      [
        {
          entity: "document",
          recordId,
          payload: { ...values, versions: [version] },
          isCreate: Boolean(values),
        },
      ],
      [{ ...upload, label: title }],
    );
  }

  return { pickFile, saveVersion };
}

export const UPLOAD_MESSAGES = {
  invalid_file_size: "This file is empty or too large. Documents can be up to 50 MB.",
};

/** Returns `[run, isRunning]`; `run(version)` downloads the file and calls the sharing gateway's `method`. */
export function useVersionFile(method) {
  const { sharing } = useGateways();
  const { media } = useWorkspace();
  return useAction(async ({ fileUrl, fileName, mimeType }) => {
    await media.getUri(fileUrl);
    await sharing[method](media.getPath(fileUrl), { fileName, mimeType: mimeType ?? undefined });
  }, DOWNLOAD_MESSAGES);
}

/** Returns `[openDocument, isOpening]`. A rendered plan opens in the app, any other file in the system viewer. */
export function useOpenDocument() {
  const navigation = useNavigation();
  const [openFile, isOpening] = useVersionFile("openFile");
  function openDocument(document, version = getLatestVersion(document)) {
    if (listPlanPages(version).length > 0)
      navigation.push("PlanViewer", { documentId: document.id, versionId: version.id });
    else openFile(version);
  }
  return [openDocument, isOpening];
}
