import { useNavigation } from "@react-navigation/native";
import { createDefectOwnerRef, createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { useVoiceNotes } from "../../hooks/useVoiceNotes";
import { useDialogs } from "../Modal/DialogProvider";
import IconButton from "../ui/IconButton";

/** The header button that lists what else this member can do with the defect. */
export default function DefectMenu({ defect, permissions, actions }) {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const { recordVoiceNote } = useVoiceNotes();
  const createVoiceNoteOwnerRef = permissions.canEdit
    ? createDefectOwnerRef
    : createEvidenceOwnerRef;
  const { inspectionId } = defect;

  const options = [
    permissions.canEdit && {
      label: "Edit or reassign",
      icon: "create-outline",
      run: () => navigation.navigate("DefectForm", { defectId: defect.id }),
    },
    permissions.canComment && {
      label: "Add a comment",
      icon: "chatbubble-outline",
      run: actions.addComment,
    },
    (permissions.canEdit || permissions.canAddEvidence) && {
      label: "Record a voice note",
      icon: "mic-outline",
      run: () => recordVoiceNote(createVoiceNoteOwnerRef(defect.id)),
    },
    inspectionId &&
      !defect.site && {
        label: "Open the inspection",
        icon: "clipboard-outline",
        run: () => navigation.navigate("InspectionDetail", { inspectionId }),
      },
    permissions.canDispute && {
      label: "Not my work",
      icon: "hand-left-outline",
      run: actions.disputeAssignment,
    },
    permissions.canTakeOver && {
      label: "Take over from the contractor",
      icon: "swap-horizontal-outline",
      run: actions.takeOver,
    },
    permissions.canReopen && {
      label: "Reopen",
      icon: "refresh-outline",
      run: () => actions.applyTransition("reopen"),
    },
    permissions.canDelete && {
      label: "Delete",
      icon: "trash-outline",
      isDestructive: true,
      run: actions.deleteDefect,
    },
  ]
    .filter(Boolean)
    .map((option) => ({ ...option, value: option.label }));

  async function handlePress() {
    (await chooseOption({ title: "Defect", options }))?.run();
  }

  return (
    options.length > 0 && (
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={handlePress} />
    )
  );
}
