import VoiceRecorderSheet from "../components/Media/VoiceRecorderSheet";
import { useDialogs } from "../context/DialogContext";

export function useVoiceNotes() {
  const { openDialog } = useDialogs();
  return { recordVoiceNote: (ownerRef) => openDialog(VoiceRecorderSheet, { ownerRef }) };
}
