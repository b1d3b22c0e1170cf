import { useNavigation } from "@react-navigation/native";
import { createDefectOwnerRef, createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { useVoiceNotes } from "../../hooks/useVoiceNotes";
import OptionsButton from "../ui/OptionsButton";

/** The header button that lists what else this member can do with the defect. */
export default function DefectMenu({ defect, permissions, actions }) {
  const navigation = useNavigation();
  const { recordVoiceNote } = useVoiceNotes();
  const createVoiceNoteOwnerRef = permissions.canEdit
    ? createDefectOwnerRef
    : createEvidenceOwnerRef;
  const { inspectionId } = defect;

  const options = [
    permissions.canEdit && {
      label: "Edit or reassign",
      icon: "create-outline",
      onPress: () => navigation.navigate("DefectForm", { defectId: defect.id }),
    },
    permissions.canComment && {
      label: "Add a comment",
      icon: "chatbubble-outline",
      onPress: actions.addComment,
    },
    (permissions.canEdit || permissions.canAddEvidence) && {
      label: "Record a voice note",
      icon: "mic-outline",
      onPress: () => recordVoiceNote(createVoiceNoteOwnerRef(defect.id)),
    },
    inspectionId &&
      !defect.site && {
        label: "Open the inspection",
        icon: "clipboard-outline",
        onPress: () => navigation.navigate("InspectionDetail", { inspectionId }),
      },
    permissions.canDispute && {
      label: "Not my work",
      icon: "hand-left-outline",
      onPress: actions.disputeAssignment,
    },
    permissions.canTakeOver && {
      label: "Take over from the contractor",
      icon: "swap-horizontal-outline",
      onPress: actions.takeOver,
    },
    permissions.canReopen && {
      label: "Reopen",
      icon: "refresh-outline",
      onPress: () => actions.applyTransition("reopen"),
    },
    permissions.canDelete && {
      label: "Delete",
      icon: "trash-outline",
      isDestructive: true,
      onPress: actions.deleteDefect,
    },
  ]
    .filter(Boolean)
    .map((option) => ({ ...option, value: option.label }));

  return (
    options.length > 0 && <OptionsButton title="Defect" label="More actions" options={options} />
  );
}
