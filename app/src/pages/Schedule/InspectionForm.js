import { canChangeBooking, hasPermission } from "@stringline/domain/permissions";
import { useWatch } from "react-hook-form";
import FormScreen from "../../components/Form/FormScreen";
import SelectField from "../../components/Form/SelectField";
import SiteFields from "../../components/Schedule/SiteFields";
import TimeFields from "../../components/Schedule/TimeFields";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import NccEditionNotice from "../../components/Template/NccEditionNotice";
import { showToast } from "../../components/ui/toasts";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useIsReadOnly, useMembership, useTeam } from "../../hooks/useMembership";
import { useProjects } from "../../hooks/useProjects";
import { useCachedRecord, useRecord, useRecords } from "../../hooks/useRecords";
import { describeError } from "../../utils/Errors/describeError";
import {
  createInspectorOptions,
  createRecurrenceOptions,
  createTemplateOptions,
} from "../../utils/Schedule/bookingOptions";
import {
  bookingFormSchema,
  createBookingPayload,
  createNewBookingValues,
  readBookingValues,
} from "../../utils/Schedule/bookingValues";

function useDefaultValues(inspection, { projectId, siteId, date }) {
  const { clock } = useGateways();
  const { view } = useWorkspace();
  const { members } = useTeam();
  const { sitesByProjectId } = useProjects();
  if (inspection)
    return readBookingValues(inspection, view.getRecord("site", inspection.siteId)?.timeZone);
  const projectSites = sitesByProjectId.get(projectId)?.filter((site) => !site.archived);
  return createNewBookingValues({
    projectId,
    site: projectSites?.length === 1 && !siteId ? projectSites[0] : view.getRecord("site", siteId),
    inspectorId: members.length === 1 ? members[0].userId : null,
    preferredDate: date,
    now: clock.now(),
  });
}

function BookingForm({ navigation, params, inspection }) {
  const workspace = useWorkspace();
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const { members } = useTeam();
  const { records: templates } = useRecords("template");
  const form = useAppForm({
    schema: bookingFormSchema,
    defaultValues: useDefaultValues(inspection, params),
    async onSubmit(values) {
      const payload = createBookingPayload(
        values,
        workspace.view.getRecord("site", values.siteId).timeZone,
      );
      if (!inspection) {
        const inspectionId = await workspace.createRecord("inspection", payload);
        showToast("Inspection scheduled");
        navigation.replace("InspectionDetail", { inspectionId });
        return;
      }
      const { date, time, ...changes } = form.pickEditedValues(values);
      if (date || time || changes.siteId) changes.scheduledStart = payload.scheduledStart;
      await workspace.updateRecord("inspection", inspection.id, changes);
      showToast("Booking updated");
      navigation.goBack();
    },
  });
  const [projectId, templateId, intervalMonths] = useWatch({
    control: form.control,
    name: ["projectId", "templateId", "recurrenceIntervalMonths"],
  });
  const project = useCachedRecord("project", projectId);
  const chosenTemplate = useCachedRecord("template", templateId);
  const isSubjectFixed = Boolean(inspection?.templateVersion);
  const isAllowed = inspection
    ? canChangeBooking(membership, inspection)
    : hasPermission(membership, "schedule");
  const errorCode = isReadOnly ? "plan_lapsed" : !isAllowed && "forbidden";

  return (
    <FormScreen
      form={form}
      title={inspection ? "Edit booking" : "New inspection"}
      submitLabel={inspection ? "Save changes" : "Schedule inspection"}
      disabledReason={errorCode ? describeError({ code: errorCode }) : undefined}
    >
      <SiteFields disabled={isSubjectFixed} />
      <SelectField
        name="templateId"
        label="Checklist"
        hint={
          isSubjectFixed
            ? "The site and checklist are fixed once results depend on them."
            : undefined
        }
        options={createTemplateOptions(
          templates.filter((template) => !template.archived || template.id === templateId),
        )}
        disabled={isSubjectFixed}
      />
      <NccEditionNotice template={chosenTemplate} project={project} />
      <SelectField
        name="inspectorId"
        label="Inspector"
        options={createInspectorOptions(members, chosenTemplate?.discipline)}
        disabled={Boolean(inspection) && !canChangeBooking(membership, { selfCheck: false })}
      />
      <TimeFields inspectionId={inspection?.id} />
      <SelectField
        name="recurrenceIntervalMonths"
        label="Repeat"
        hint={intervalMonths ? "Completing this visit books the next one." : undefined}
        options={createRecurrenceOptions(intervalMonths)}
      />
    </FormScreen>
  );
}

/** Route params: `inspectionId` to edit; otherwise any of `projectId`, `siteId` and `date` as defaults. */
export default function InspectionForm({ navigation, route: { params = {} } }) {
  const query = useRecord("inspection", params.inspectionId);
  if (params.inspectionId && !query.record)
    return <RecordPlaceholder title="Edit booking" query={query} />;
  return <BookingForm navigation={navigation} params={params} inspection={query.record} />;
}
