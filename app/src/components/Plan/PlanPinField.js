import { useNavigation, useRoute } from "@react-navigation/native";
import { getLatestVersion } from "@stringline/domain/documents";
import { useEffect } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { usePinnablePlans } from "../../hooks/useDocuments";
import { useOptionSheets } from "../../hooks/useOptionSheets";
import { usePinnedPlan } from "../../hooks/usePinnedPlan";
import { useCachedRecord } from "../../hooks/useRecords";
import FieldFrame from "../Form/FieldFrame";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import CropImage from "./CropImage";

const SET_OPTIONS = { shouldDirty: true };

/** The form field `planPosition`. It renders nothing while there is no pin and no plan to pin. */
export default function PlanPinField({ projectId }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { resolveOption } = useOptionSheets();
  const { setValue } = useFormContext();
  const planPosition = useWatch({ name: "planPosition" });
  const plans = usePinnablePlans(projectId);
  const { page, title } = usePinnedPlan(planPosition);
  const pinnedProjectId = useCachedRecord("document", planPosition?.documentId)?.projectId;
  const pickedPlanPosition = route.params?.pickedPlanPosition;

  useEffect(() => {
    if (pickedPlanPosition) setValue("planPosition", pickedPlanPosition, SET_OPTIONS);
  }, [pickedPlanPosition, setValue]);

  // A pin does not follow the form to a site of another project.
  useEffect(() => {
    if (projectId && pinnedProjectId && pinnedProjectId !== projectId)
      setValue("planPosition", null, SET_OPTIONS);
  }, [projectId, pinnedProjectId, setValue]);

  async function handleAdd() {
    const options = plans.map((plan) => ({
      value: plan.id,
      label: plan.title,
      icon: "map-outline",
      version: getLatestVersion(plan),
    }));
    const choice = await resolveOption("Which plan?", options);
    if (choice)
      navigation.push("PlanPinPicker", {
        documentId: choice.value,
        versionId: choice.version.id,
        returnTo: route.name,
      });
  }

  function handleMove() {
    const { documentId, versionId, page: pageNumber, x, y } = planPosition;
    navigation.push("PlanPinPicker", {
      documentId,
      versionId,
      position: { page: pageNumber, x, y },
      returnTo: route.name,
    });
  }

  if (!planPosition && plans.length === 0) return null;
  return (
    <FieldFrame label="Pin on plan" isOptional>
      {planPosition ? (
        <>
          <CropImage planPosition={planPosition} page={page} />
          <AppText variant="label" colour="secondaryText">
            {title ?? "This plan is no longer available."}
          </AppText>
          <Row justify="space-between">
            {page && <TextButton icon="move" label="Move pin" onPress={handleMove} />}
            <TextButton
              icon="trash-outline"
              colour="red"
              label="Remove pin"
              onPress={() => setValue("planPosition", null, SET_OPTIONS)}
            />
          </Row>
        </>
      ) : (
        <Button
          variant="secondary"
          icon="location-outline"
          label="Drop a pin"
          onPress={handleAdd}
        />
      )}
    </FieldFrame>
  );
}
