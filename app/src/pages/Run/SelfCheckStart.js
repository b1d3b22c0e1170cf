import { DISCIPLINE_LABELS, formatCount } from "@stringline/domain/labels";
import { createSiteSchema } from "@stringline/domain/schemas/project";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import SegmentedField from "../../components/Form/SegmentedField";
import SelectField from "../../components/Form/SelectField";
import TextField from "../../components/Form/TextField";
import ChoiceField from "../../components/Run/ChoiceField";
import RecordPlaceholder from "../../components/Screen/RecordPlaceholder";
import ListRow from "../../components/ui/ListRow";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import { useRecords } from "../../hooks/useRecords";
import { useStartPayload } from "../../hooks/useStartPayload";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";

const TITLE = "Start a self-check";
const DURATION_MIN = 30;
const SITE_MODE_OPTIONS = [
  { value: "new", label: "New address" },
  { value: "saved", label: "Saved site" },
];

const templateShape = { templateId: z.string("Choose a checklist.") };
const schema = z.discriminatedUnion("siteMode", [
  z.object({
    ...templateShape,
    siteMode: z.literal("new"),
    address: createSiteSchema(z).shape.address,
  }),
  z.object({ ...templateShape, siteMode: z.literal("saved"), siteId: z.string("Choose a site.") }),
]);

const compareLabels = (left, right) => left.label.localeCompare(right.label);

function createTemplateOption({ id, name, discipline, sections }) {
  const itemCount = sections.reduce((count, section) => count + section.items.length, 0);
  return {
    value: id,
    label: name,
    icon: DISCIPLINE_ICONS[discipline],
    description: `${DISCIPLINE_LABELS[discipline]} · ${formatCount(itemCount, "item")}`,
  };
}

/** The self-check templates of the member's disciplines, or all of them if those have none. */
function listSuggestedTemplates(templates, disciplines) {
  const selfCheckTemplates = templates.filter((template) => template.selfCheck);
  const ownTemplates = selfCheckTemplates.filter(({ discipline }) =>
    disciplines.includes(discipline),
  );
  return ownTemplates.length > 0 ? ownTemplates : selfCheckTemplates;
}

function SelfCheckForm({ navigation, templates, selfCheckProject }) {
  const workspace = useWorkspace();
  const { chooseOption } = useDialogs();
  const { disciplines } = useMembership();
  const isReadOnly = useIsReadOnly();
  const createStartPayload = useStartPayload();
  const sites = useRecords("site").records.filter((site) => !site.archived);
  const { view, clock } = workspace;

  function createSiteEdit(address) {
    const payload = {
      projectId: selfCheckProject.id,
      name: address.split(",")[0].trim() || address,
      address,
      timeZone: clock.getTimeZone(),
    };
    return { entity: "site", recordId: workspace.createId(), isCreate: true, payload };
  }

  async function startSelfCheck({ templateId, address, siteId }) {
    const siteEdit = address && createSiteEdit(address);
    const site = siteEdit
      ? { id: siteEdit.recordId, ...siteEdit.payload }
      : view.getRecord("site", siteId);
    const inspectionId = workspace.createId();
    const payload = {
      projectId: site.projectId,
      siteId: site.id,
      templateId,
      inspectorId: workspace.user.id,
      selfCheck: true,
      scheduledStart: clock.now().toISOString(),
      durationMin: DURATION_MIN,
      ...createStartPayload({ templateId }),
    };
    await workspace.saveEdits(
      [siteEdit, { entity: "inspection", recordId: inspectionId, isCreate: true, payload }].filter(
        Boolean,
      ),
    );
    navigation.replace("InspectionRun", { inspectionId, isNew: true });
  }

  const form = useAppForm({
    schema,
    defaultValues: { templateId: null, siteMode: "new", address: "", siteId: null },
    onSubmit: startSelfCheck,
  });
  const [templateId, siteMode] = useWatch({
    control: form.control,
    name: ["templateId", "siteMode"],
  });
  const listedTemplates = new Set([
    ...listSuggestedTemplates(templates, disciplines),
    ...templates.filter(({ id }) => id === templateId),
  ]);

  async function handleChooseOther() {
    const choice = await chooseOption({
      title: "Checklist",
      options: templates.map(createTemplateOption).sort(compareLabels),
      selectedValue: templateId,
    });
    if (choice) form.setValue("templateId", choice.value, { shouldValidate: true });
  }

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle="No booking or signal needed"
      submitLabel="Start self-check"
      disabledReason={isReadOnly ? "Your plan has ended, so a new check can't start." : undefined}
    >
      {sites.length > 0 && (
        <SegmentedField name="siteMode" label="Where" options={SITE_MODE_OPTIONS} />
      )}
      {siteMode === "new" ? (
        <TextField
          name="address"
          label="Site address"
          placeholder="Unit, street and suburb"
          autoCapitalize="words"
          autoComplete="street-address"
        />
      ) : (
        <SelectField
          name="siteId"
          label="Site"
          options={sites
            .map((site) => ({
              value: site.id,
              label: formatSiteLine(site),
              description: view.getRecord("project", site.projectId)?.name,
            }))
            .sort(compareLabels)}
        />
      )}
      <ChoiceField
        name="templateId"
        label="Checklist"
        options={[...listedTemplates].map(createTemplateOption).sort(compareLabels)}
      >
        <ListRow icon="search" tone="grey" title="Another checklist" onPress={handleChooseOther} />
      </ChoiceField>
    </FormScreen>
  );
}

export default function SelfCheckStart({ navigation }) {
  const { engine } = useWorkspace();
  const { records: templates } = useRecords("template");
  const { records: projects, error } = useRecords("project");
  const selfCheckProject = projects.find((project) => project.holdsSelfChecks);
  if (!selfCheckProject)
    return <RecordPlaceholder title={TITLE} query={{ error, refetch: () => engine.retry() }} />;
  return (
    <SelfCheckForm
      navigation={navigation}
      templates={templates.filter((template) => !template.archived)}
      selfCheckProject={selfCheckProject}
    />
  );
}
