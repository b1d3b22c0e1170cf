import { createInductionSchema } from "@stringline/domain/schemas/induction";
import { z } from "zod";
import FormScreen from "../../components/Form/FormScreen";
import SelectField from "../../components/Form/SelectField";
import TopicsField, { CORE_TOPICS } from "../../components/Induction/TopicsField";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAppForm } from "../../hooks/useAppForm";
import { useInductions } from "../../hooks/useInductions";
import { useProjects } from "../../hooks/useProjects";
import { useCachedRecord } from "../../hooks/useRecords";
import { createSiteOptions } from "../../utils/Sites/createSiteOptions";

const schema = createInductionSchema(z).pick({ siteId: true, topics: true });

/** Params: `{ projectId, siteId?, inductionId? }`. A new induction starts with the topics of the previous one. */
export default function InductionForm({ navigation, route }) {
  const { projectId, siteId, inductionId } = route.params;
  const workspace = useWorkspace();
  const project = useCachedRecord("project", projectId);
  const induction = useCachedRecord("induction", inductionId);
  const { inductions } = useInductions("projectId", projectId);
  const sites = (useProjects().sitesByProjectId.get(projectId) ?? []).filter(
    (site) => !site.archived || site.id === siteId,
  );
  const previousInduction =
    inductions.find((candidate) => candidate.siteId === siteId) ?? inductions[0];
  const form = useAppForm({
    schema,
    defaultValues: {
      siteId: siteId ?? (sites.length === 1 ? sites[0].id : null),
      topics: (induction ?? previousInduction)?.topics ?? CORE_TOPICS,
    },
    async onSubmit(values) {
      if (induction) {
        await workspace.updateRecord("induction", inductionId, form.pickEditedValues(values));
        navigation.goBack();
      } else {
        const heldAt = workspace.clock.now().toISOString();
        navigation.replace("InductionDetail", {
          inductionId: await workspace.createRecord("induction", { ...values, heldAt }),
        });
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={induction ? "Edit induction" : "New induction"}
      subtitle={project?.name}
      submitLabel={induction ? "Save topics" : "Start induction"}
    >
      <SelectField
        name="siteId"
        label="Site"
        disabled={Boolean(induction)}
        options={createSiteOptions(sites)}
      />
      <TopicsField />
    </FormScreen>
  );
}
