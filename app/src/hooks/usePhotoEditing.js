import PhotoAnnotator from "../components/Media/Markup/PhotoAnnotator";
import { useDialogs } from "../components/Modal/DialogProvider";

/** Each function resolves with `{ changes, uploads }` for a photo or a draft, or null if cancelled. */
export function usePhotoEditing() {
  const { openDialog, promptText } = useDialogs();
  return {
    editMarkup: (photo) => openDialog(PhotoAnnotator, { photo }),
    async editCaption(photo) {
      const caption = await promptText({
        title: "Photo caption",
        message: "Printed under the photo in reports.",
        label: "Caption",
        initialValue: photo.caption ?? "",
      });
      return caption === null ? null : { changes: { caption }, uploads: [] };
    },
  };
}
