import {
  formatCoordinates,
  hasCoordinates,
  parseCoordinates,
} from "@stringline/domain/coordinates";
import { createSiteSchema } from "@stringline/domain/schemas/project";
import { AUSTRALIAN_TIME_ZONES } from "@stringline/domain/timeZones";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import SelectField from "../../components/Form/SelectField";
import TextField from "../../components/Form/TextField";
import CoordinatesField from "../../components/Map/CoordinatesField";
import { showToast } from "../../components/ui/toasts";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useCachedRecord } from "../../hooks/useRecords";

const coordinatesSchema = z.string().transform((text, context) => {
  if (!text.trim()) return { lat: null, lng: null };
  const { coordinates, message } = parseCoordinates(text);
  if (message) context.addIssue({ code: "custom", message });
  return coordinates;
});
const schema = createSiteSchema(z).extend({ coordinates: coordinatesSchema });

function listTimeZoneOptions(currentTimeZone) {
  const options = AUSTRALIAN_TIME_ZONES.map(({ timeZone, label }) => ({ value: timeZone, label }));
  return options.some(({ value }) => value === currentTimeZone)
    ? options
    : [
        ...options,
        { value: currentTimeZone, label: currentTimeZone.split("/").at(-1).replaceAll("_", " ") },
      ];
}

export default function SiteForm({ navigation, route }) {
  const { siteId, returnTo } = route.params;
  const workspace = useWorkspace();
  const { clock } = useGateways();
  const site = useCachedRecord("site", siteId);
  const projectId = site?.projectId ?? route.params.projectId;
  const project = useCachedRecord("project", projectId);
  const timeZone = site?.timeZone ?? clock.getTimeZone();
  const form = useAppForm({
    schema,
    defaultValues: {
      projectId,
      name: site?.name ?? "",
      address: site?.address ?? "",
      coordinates: site && hasCoordinates(site) ? formatCoordinates(site) : "",
      accessNotes: site?.accessNotes ?? "",
      timeZone,
    },
    async onSubmit(values) {
      const { coordinates, ...fields } = site ? form.pickEditedValues(values) : values;
      const recordId = site?.id ?? workspace.createId();
      // Not updateRecord, which would drop an unchanged lat or lng from the pair.
      const payload = { ...fields, ...coordinates };
      if (Object.keys(payload).length > 0)
        await workspace.saveEdits([{ entity: "site", recordId, payload, isCreate: !site }]);
      showToast("Site saved");
      if (returnTo) navigation.popTo(returnTo, { createdSiteId: recordId }, { merge: true });
      else navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={site ? "Edit site" : "New site"}
      subtitle={project?.name}
      submitLabel="Save site"
    >
      <TextField
        name="name"
        label="Site name"
        placeholder="Lot 14"
        autoCapitalize="words"
        nextName="address"
      />
      <TextField
        name="address"
        label="Address"
        autoCapitalize="words"
        autoComplete="street-address"
        nextName="accessNotes"
      />
      <TextField
        name="accessNotes"
        label="Access notes"
        isOptional
        multiline
        hint="Contact, gate code, parking. Contractors see these too."
      />
      <CoordinatesField />
      <SelectField
        name="timeZone"
        label="Time zone"
        hint="Visits here show in this zone's time."
        options={listTimeZoneOptions(timeZone)}
      />
    </FormScreen>
  );
}
