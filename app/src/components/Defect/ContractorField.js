import { getContractorName } from "@stringline/domain/defectRules";
import { isManager } from "@stringline/domain/permissions";
import { canGrantRole } from "@stringline/domain/teamRules";
import { useFormContext, useWatch } from "react-hook-form";
import { useContractorOptions } from "../../hooks/useContractorOptions";
import { useMembership } from "../../hooks/useMembership";
import { useCachedRecord } from "../../hooks/useRecords";
import SelectField from "../Form/SelectField";
import { useDialogs } from "../Modal/DialogProvider";
import InviteContractorSheet from "../Team/InviteContractorSheet";

const OWN_WORK_OPTION = { value: null, label: "No contractor", description: "Our own work" };

/** `savedContractorId` is the contractor that the defect has now, whom only a manager may remove. */
export default function ContractorField({ savedContractorId }) {
  const membership = useMembership();
  const { openDialog } = useDialogs();
  const { setValue } = useFormContext();
  const [trade, contractorId] = useWatch({ name: ["trade", "contractorMembershipId"] });
  const contractorOptions = useContractorOptions(trade);
  const savedContractor = useCachedRecord("membership", savedContractorId);

  async function handleInvite() {
    const contractor = await openDialog(InviteContractorSheet, { trade });
    if (contractor) setValue("contractorMembershipId", contractor.id, { shouldDirty: true });
  }

  const options = [
    canGrantRole(membership, "contractor") && {
      value: "invite",
      label: "Invite a contractor",
      icon: "person-add-outline",
      isAction: true,
      onPress: handleInvite,
    },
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
