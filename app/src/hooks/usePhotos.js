import { pickProperties } from "@stringline/domain/collections";
import { showError, showErrorMessage, showToast } from "../components/ui/toasts";
import { useDialogs } from "../context/DialogContext";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { describeError } from "../utils/Errors/describeError";
import { readCaptureTime, readCoordinates } from "../utils/Photos/readExif";
import { useSettingsAction } from "./useSettingsAction";

// A draft is a photo whose file is on the phone but whose record is not saved yet:
// the fields of a photo, and the `uploads` of its files.

const PHOTO_FIELDS = [
  "originalUrl",
  "annotatedUrl",
  "markup",
  "caption",
  "takenAt",
  "width",
  "height",
  "lat",
  "lng",
];
const PENDING_CAPTURE_KEY = "pendingCapture";
const SOURCE_OPTIONS = [
  { value: "camera", label: "Take a photo", icon: "camera-outline" },
  { value: "library", label: "Choose from library", icon: "images-outline" },
];

/** Returns a draft that shares the files of an existing photo. */
export function createDraftFromPhoto(photo) {
  return { ...pickProperties(photo, PHOTO_FIELDS), uploads: [] };
}

export function usePhotos() {
  const workspace = useWorkspace();
  const { camera, clock, location } = useGateways();
  const { chooseOption } = useDialogs();
  const settingsAction = useSettingsAction();

  async function createDrafts(images, source) {
    const currentReading =
      source === "camera" && images.length > 0 ? await location.findRecentReading() : null;
    const drafts = [];
    for (const { uri, width, height, exif } of images) {
      const upload = await workspace.media.saveFile({ uri }, "photo");
      const { lat = null, lng = null } = readCoordinates(exif) ?? currentReading ?? {};
      const takenAt = (source === "library" && readCaptureTime(exif)) || clock.now().toISOString();
      drafts.push({
        originalUrl: upload.url,
        takenAt,
        width,
        height,
        lat,
        lng,
        markup: [],
        uploads: [upload],
      });
    }
    return drafts;
  }

  /** Returns the arguments of workspace.saveEdits that attach `drafts` to `ownerRef`. */
  function createPhotoEdits(drafts, ownerRef) {
    return {
      edits: drafts.map((draft) => ({
        entity: "photo",
        recordId: workspace.createId(),
        isCreate: true,
        payload: { ...pickProperties(draft, PHOTO_FIELDS), ownerRef },
      })),
      uploads: drafts.flatMap((draft) => draft.uploads).map((upload) => ({ ...upload, ownerRef })),
    };
  }

  async function attachDrafts(drafts, ownerRef) {
    const { edits, uploads } = createPhotoEdits(drafts, ownerRef);
    if (edits.length > 0) await workspace.saveEdits(edits, uploads);
  }

  async function capturePhotos(requestedSource, ownerRef) {
    const source =
      requestedSource ??
      (await chooseOption({ title: "Add photos", options: SOURCE_OPTIONS }))?.value;
    if (!source) return [];
    try {
      // Android may kill the app while the camera is open; recoverCapture reads this at launch.
      await workspace.storage.write(PENDING_CAPTURE_KEY, { ownerRef, source });
      const drafts = await createDrafts(
        await (source === "camera" ? camera.takePhoto() : camera.pickPhotos()),
        source,
      );
      if (ownerRef) await attachDrafts(drafts, ownerRef);
      await workspace.storage.remove([PENDING_CAPTURE_KEY]);
      if (ownerRef && source === "camera" && drafts.length > 0)
        showToast("Photo saved", {
          label: "Take another",
          onPress: () => capturePhotos(source, ownerRef),
        });
      return drafts;
    } catch (error) {
      if (error.code === "camera_denied") showErrorMessage(describeError(error), settingsAction);
      else showError(error);
      return [];
    }
  }

  /** Finishes a capture that the system interrupted. Returns `{ ownerRef, drafts }` or null. */
  async function recoverCapture() {
    const pendingCapture = await workspace.storage.read(PENDING_CAPTURE_KEY);
    if (!pendingCapture) return null;
    const { ownerRef, source } = pendingCapture;
    const drafts = await createDrafts(await camera.recoverPhotos(), source);
    if (ownerRef) await attachDrafts(drafts, ownerRef);
    await workspace.storage.remove([PENDING_CAPTURE_KEY]);
    return drafts.length > 0 ? { ownerRef, drafts } : null;
  }

  return {
    /** `source` is "camera" or "library"; without it the user chooses. A failure shows as a toast. */
    addPhotos: (ownerRef, { source } = {}) => capturePhotos(source, ownerRef),
    captureDrafts: ({ source } = {}) => capturePhotos(source, null),
    createPhotoEdits,
    recoverCapture,
  };
}
