import { getContractorName } from "@stringline/domain/defectRules";
import { isManager } from "@stringline/domain/permissions";
import { useFormContext, useWatch } from "react-hook-form";
import { INVITE_OPTION, useContractorPicker } from "../../hooks/useContractorPicker";
import { useMembership } from "../../hooks/useMembership";
import { useCachedRecord } from "../../hooks/useRecords";
import SelectField from "../Form/SelectField";

const OWN_WORK_OPTION = { value: null, label: "No contractor", description: "Our own work" };

/** `savedContractorId` is the contractor that the defect has now, whom only a manager may remove. */
export default function ContractorField({ savedContractorId }) {
  const membership = useMembership();
  const { setValue } = useFormContext();
  const [trade, contractorId] = useWatch({ name: ["trade", "contractorMembershipId"] });
  const { contractorOptions, canInvite, inviteContractor } = useContractorPicker(trade);
  const savedContractor = useCachedRecord("membership", savedContractorId);

  async function handleInvite() {
    const option = await inviteContractor();
    if (option) setValue("contractorMembershipId", option.value, { shouldDirty: true });
  }

  const options = [
    canInvite && { ...INVITE_OPTION, onPress: handleInvite },
    ...contractorOptions,
    savedContractor?.removedAt && {
      value: savedContractor.id,
      label: getContractorName(savedContractor),
      description: "No longer on the team",
    },
    (!savedContractorId || isManager(membership)) && OWN_WORK_OPTION,
  ];
  return (
    <SelectField
      name="contractorMembershipId"
      label="Contractor"
      options={options.filter(Boolean)}
      hint={
        contractorId && contractorId !== savedContractorId
          ? "They get an email with the details and photo."
          : undefined
      }
    />
  );
}
