import { useNavigation } from "@react-navigation/native";
import { canChangeBooking } from "@stringline/domain/permissions";
import { isUnfinished, listOverlappingVisits } from "@stringline/domain/scheduling";
import { showToast } from "../components/ui/toasts";
import { useDialogs } from "../context/DialogContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { createInspectorOptions } from "../utils/Schedule/bookingOptions";
import { describeOverlaps } from "../utils/Schedule/describeOverlaps";
import { useAction } from "./useAction";
import { useIsReadOnly, useMembership, useTeam } from "./useMembership";

/** Returns `{ reschedule, reassign, cancel }`. An action that the member cannot take is undefined. */
export function useBookingActions(inspection) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const { members } = useTeam();
  const { chooseOption, confirm, promptText } = useDialogs();

  function confirmAvailability({ value: inspectorId, label: name }) {
    const overlappingVisits = listOverlappingVisits(
      { ...inspection, inspectorId },
      workspace.view.listRecords("inspection"),
    );
    return (
      overlappingVisits.length === 0 ||
      confirm({
        title: `${name} is already booked`,
        message: describeOverlaps(workspace.view, overlappingVisits),
        confirmLabel: "Reassign anyway",
      })
    );
  }

  const [reassign] = useAction(async () => {
    const choice = await chooseOption({
      title: "Reassign to",
      options: createInspectorOptions(members, inspection.discipline),
      selectedValue: inspection.inspectorId,
    });
    if (!choice || choice.value === inspection.inspectorId || !(await confirmAvailability(choice)))
      return;
    await workspace.updateRecord("inspection", inspection.id, { inspectorId: choice.value });
    showToast(`Reassigned to ${choice.label}`);
  });

  const [cancel] = useAction(async () => {
    const reason = await promptText({
      title: "Cancel this inspection?",
      message:
        "The inspector sees your reason, and the reminders and calendar event are removed. This can't be undone.",
      label: "Reason",
      requiredMessage: "Say why it is cancelled.",
      submitLabel: "Cancel inspection",
      isDestructive: true,
      multiline: true,
      onSave: (cancellationReason) =>
        workspace.updateRecord("inspection", inspection.id, {
          status: "cancelled",
          cancellationReason,
        }),
    });
    if (reason) showToast("Inspection cancelled");
  });

  if (isReadOnly || !isUnfinished(inspection) || !canChangeBooking(membership, inspection))
    return {};
  return {
    reschedule: () => navigation.navigate("InspectionForm", { inspectionId: inspection.id }),
    reassign: canChangeBooking(membership, { selfCheck: false }) ? reassign : undefined,
    cancel,
  };
}
