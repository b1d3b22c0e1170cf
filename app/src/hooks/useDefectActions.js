import { useNavigation } from "@react-navigation/native";
import { listTransitions } from "@stringline/domain/defectRules";
import { showToast } from "../components/ui/toasts";
import { useDialogs } from "../context/DialogContext";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { useAction } from "./useAction";
import { useContractorPicker } from "./useContractorPicker";

/** `prompt` asks for the transition's comment; without it the transition is one tap. */
const TRANSITIONS = {
  start: { to: "in_progress", toast: "Work started" },
  sendForReview: {
    to: "pending_review",
    toast: "Sent for review",
    prompt: {
      title: "Send for review",
      label: "What was done",
      isOptional: true,
      submitLabel: "Send",
    },
  },
  sendBack: {
    to: "in_progress",
    toast: "Sent back",
    prompt: {
      title: "Send back",
      label: "What still needs to be done",
      requiredMessage: "Say what still needs to be done.",
      submitLabel: "Send back",
    },
  },
  close: { to: "closed", toast: "Defect closed" },
  reopen: {
    to: "open",
    toast: "Defect reopened",
    prompt: {
      title: "Reopen this defect?",
      message: "It will need a new photo before it can be reviewed again.",
      label: "Reason",
      isOptional: true,
      submitLabel: "Reopen",
    },
  },
};

/** Returns the actions of Defect detail. Each asks what it needs, saves offline first and shows a failure. */
export function useDefectActions(defect) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { haptics } = useGateways();
  const { confirm, promptText } = useDialogs();
  const { chooseContractor } = useContractorPicker(defect.trade);
  const saveOp = (entity, payload) =>
    workspace.saveEdits([{ entity, recordId: defect.id, payload }]);

  /** Takes a key of TRANSITIONS. */
  const [applyTransition] = useAction(async (name) => {
    const { to, toast, prompt } = TRANSITIONS[name];
    const saveTransition = (comment) =>
      saveOp("defectTransition", {
        from: defect.status,
        to,
        comment: comment || null,
        previousTransitionId: listTransitions(defect).at(-1)?.id ?? null,
      });
    if (!prompt) await saveTransition();
    else if ((await promptText({ ...prompt, multiline: true, onSave: saveTransition })) === null)
      return;
    haptics.playSuccess();
    showToast(toast);
  });

  const [assignContractor] = useAction(async () => {
    const option = await chooseContractor("Assign to");
    if (!option) return;
    await workspace.updateRecord("defect", defect.id, { contractorMembershipId: option.value });
    showToast(`Assigned to ${option.label}`);
  });

  const [addComment] = useAction(() =>
    promptText({
      title: "Add a comment",
      label: "Comment",
      requiredMessage: "Write a comment.",
      submitLabel: "Add comment",
      multiline: true,
      onSave: (comment) => saveOp("defectComment", { comment }),
    }),
  );

  const [disputeAssignment] = useAction(async () => {
    const reason = await promptText({
      title: "Not my work",
      message:
        "This tells the person who assigned it. It stays on your list until they reassign it.",
      label: "Whose work is it?",
      isOptional: true,
      submitLabel: "Send",
      onSave: (text) => saveOp("defectComment", { comment: `Not my work. ${text}`.trim() }),
    });
    if (reason !== null) showToast("Message sent");
  });

  const [takeOver] = useAction(async () => {
    const message =
      "It becomes your organisation's own work, so you can add the evidence and close it. The history keeps who was assigned.";
    if (!(await confirm({ title: "Take this defect over?", message, confirmLabel: "Take over" })))
      return;
    await workspace.updateRecord("defect", defect.id, { contractorMembershipId: null });
    showToast("Defect taken over");
  });

  const [deleteDefect] = useAction(async () => {
    const message = "Its photos and history go with it. This can't be undone.";
    if (
      !(await confirm({
        title: "Delete this defect?",
        message,
        confirmLabel: "Delete defect",
        isDestructive: true,
      }))
    )
      return;
    await workspace.deleteRecord("defect", defect.id);
    navigation.goBack();
    showToast("Defect deleted");
  });

  return {
    applyTransition,
    assignContractor,
    addComment,
    disputeAssignment,
    takeOver,
    deleteDefect,
  };
}
