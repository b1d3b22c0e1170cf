import { useDialogs } from "../../context/DialogContext";
import { usePhotoEditing } from "../../hooks/usePhotoEditing";
import { usePhotos } from "../../hooks/usePhotos";
import { showToast } from "../ui/toasts";
import ThumbnailRow from "./ThumbnailRow";

const ACTION_OPTIONS = [
  { value: "markup", label: "Mark up", icon: "brush-outline" },
  { value: "caption", label: "Caption", icon: "text-outline" },
  { value: "remove", label: "Remove", icon: "trash-outline", isDestructive: true },
];

/** The photos of a form whose record does not exist yet. `onChange` receives the new drafts. */
export default function DraftPhotoStrip({ drafts, onChange }) {
  const { chooseOption } = useDialogs();
  const { captureDrafts } = usePhotos();
  const { editMarkup, editCaption } = usePhotoEditing();

  async function handleAdd(source) {
    const newDrafts = await captureDrafts({ source });
    if (newDrafts.length > 0) onChange([...drafts, ...newDrafts]);
  }

  async function handlePress(draft) {
    const action = (await chooseOption({ title: "Photo", options: ACTION_OPTIONS }))?.value;
    if (action === "remove") {
      onChange(drafts.filter((other) => other !== draft));
      showToast("Photo removed", { label: "Undo", onPress: () => onChange(drafts) });
      return;
    }
    const saveEdit = (edit) =>
      onChange(
        drafts.map((other) =>
          other === draft
            ? { ...draft, ...edit.changes, uploads: [...draft.uploads, ...edit.uploads] }
            : other,
        ),
      );
    if (action) await (action === "markup" ? editMarkup : editCaption)(draft, saveEdit);
  }

  return <ThumbnailRow photos={drafts} onPress={handlePress} onAdd={handleAdd} />;
}
