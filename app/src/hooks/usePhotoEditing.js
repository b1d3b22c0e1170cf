import PhotoAnnotator from "../components/Media/Markup/PhotoAnnotator";
import { useDialogs } from "../context/DialogContext";

/** Each function takes a photo or a draft, and passes `{ changes, uploads }` to `saveEdit` unless cancelled. */
export function usePhotoEditing() {
  const { openDialog, promptText } = useDialogs();
  return {
    editMarkup: (photo, saveEdit) => openDialog(PhotoAnnotator, { photo, onSave: saveEdit }),
    editCaption: (photo, saveEdit) =>
      promptText({
        title: "Photo caption",
        message: "Printed under the photo in reports.",
        label: "Caption",
        initialValue: photo.caption ?? "",
        onSave: (caption) => saveEdit({ changes: { caption }, uploads: [] }),
      }),
  };
}
