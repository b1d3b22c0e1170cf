import VoiceRecorderSheet from "../components/Media/VoiceRecorderSheet";
import { useDialogs } from "../components/Modal/DialogProvider";

export function useVoiceNotes() {
  const { openDialog } = useDialogs();
  return { recordVoiceNote: (ownerRef) => openDialog(VoiceRecorderSheet, { ownerRef }) };
}
