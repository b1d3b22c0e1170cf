import { useNavigation } from "@react-navigation/native";
import { pickProperties } from "@stringline/domain/collections";
import { canBookInspection } from "@stringline/domain/permissions";
import { format } from "date-fns/format";
import { showToast } from "../components/ui/toasts";
import { useDialogs } from "../context/DialogContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { createInstant, formatDateTime } from "../utils/Date/dates";
import { useAction } from "./useAction";
import { useMembership } from "./useMembership";

const INHERITED_FIELDS = ["projectId", "siteId", "templateId", "durationMin"];
const TIMING_OPTIONS = [
  { value: "now", label: "Start now", icon: "play" },
  { value: "later", label: "Book for later", icon: "calendar-outline" },
];

/** Returns `{ canReinspect, reinspect }` for the completed `inspection`. */
export function useReinspection(inspection) {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const membership = useMembership();
  const { chooseOption, pickDate } = useDialogs();
  const { clock, view } = workspace;

  function createFollowUp(inspectorId, scheduledStart) {
    return workspace.createRecord("inspection", {
      ...pickProperties(inspection, INHERITED_FIELDS),
      parentInspectionId: inspection.id,
      inspectorId,
      scheduledStart,
    });
  }

  async function bookLater() {
    const date = await pickDate({ title: "Re-inspection date", mode: "date", value: clock.now() });
    const time = date && (await pickDate({ title: "Start time", mode: "time", value: date }));
    if (!time) return;
    const timeZone = view.getRecord("site", inspection.siteId)?.timeZone ?? clock.getTimeZone();
    const scheduledStart = createInstant(
      format(date, "yyyy-MM-dd"),
      format(time, "HH:mm"),
      timeZone,
    );
    const isInspectorAvailable = view
      .listRecords("membership")
      .some(({ userId, removedAt }) => userId === inspection.inspectorId && !removedAt);
    const keepsInspector =
      isInspectorAvailable &&
      canBookInspection(membership, {
        inspectorId: inspection.inspectorId,
        parentInspection: inspection,
      });
    await createFollowUp(
      keepsInspector ? inspection.inspectorId : membership.userId,
      scheduledStart,
    );
    showToast(`Re-inspection booked for ${formatDateTime(scheduledStart, timeZone)}`);
  }

  const [reinspect] = useAction(async () => {
    const choice = await chooseOption({ title: "Re-inspect", options: TIMING_OPTIONS });
    if (choice?.value === "later") await bookLater();
    if (choice?.value === "now")
      navigation.push("InspectionRun", {
        inspectionId: await createFollowUp(membership.userId, clock.now().toISOString()),
      });
  });

  return {
    canReinspect: canBookInspection(membership, {
      inspectorId: membership.userId,
      parentInspection: inspection,
    }),
    reinspect,
  };
}
