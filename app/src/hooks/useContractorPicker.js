import { getContractorName } from "@stringline/domain/defectRules";
import { canGrantRole } from "@stringline/domain/teamRules";
import InviteContractorSheet from "../components/Team/InviteContractorSheet";
import { useDialogs } from "../context/DialogContext";
import { useContractorOptions } from "./useContractorOptions";
import { useMembership } from "./useMembership";

export const INVITE_OPTION = {
  value: "invite",
  label: "Invite a contractor",
  icon: "person-add-outline",
  isAction: true,
};

/**
 * Returns `{ contractorOptions, canInvite, inviteContractor, chooseContractor }`. Both functions open a
 * sheet and resolve with the option of a contractor, or with null if it is dismissed.
 */
export function useContractorPicker(trade) {
  const { chooseOption, openDialog } = useDialogs();
  const canInvite = canGrantRole(useMembership(), "contractor");
  const contractorOptions = useContractorOptions(trade);

  async function inviteContractor() {
    const contractor = await openDialog(InviteContractorSheet, { trade });
    return contractor && { value: contractor.id, label: getContractorName(contractor) };
  }

  async function chooseContractor(title) {
    const choice = await chooseOption({
      title,
      options: canInvite ? [INVITE_OPTION, ...contractorOptions] : contractorOptions,
    });
    return choice === INVITE_OPTION ? inviteContractor() : choice;
  }

  return { contractorOptions, canInvite, inviteContractor, chooseContractor };
}
