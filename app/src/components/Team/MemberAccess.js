import { ROLE_LABELS } from "@stringline/domain/labels";
import { hasPermission, isContractor } from "@stringline/domain/permissions";
import {
  canManageMember,
  canSetPermission,
  hasAdjustablePerms,
  listAssignableRoles,
  PERMISSION_LABELS,
} from "@stringline/domain/teamRules";
import { useDialogs } from "../../context/DialogContext";
import { useAction } from "../../hooks/useAction";
import { useSaveMember } from "../../hooks/useMemberActions";
import { useIsReadOnly, useMembership } from "../../hooks/useMembership";
import SwitchRow from "../Form/SwitchRow";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";
import SectionHeader from "../ui/SectionHeader";
import { showToast } from "../ui/toasts";
import { createRoleOptions, describeRole } from "./memberText";

function getHint(actor, member) {
  if (!hasAdjustablePerms(member)) return "The owner and admins always hold all four permissions.";
  if (!canManageMember(actor, member)) return "Ask an admin to change these.";
  return hasAdjustablePerms(actor)
    ? "You can change only the permissions that you hold yourself."
    : null;
}

/** A member's role and permission toggles. Each change is saved at once. */
export default function MemberAccess({ member }) {
  const actor = useMembership();
  const isReadOnly = useIsReadOnly();
  const { chooseOption } = useDialogs();
  const saveMember = useSaveMember(member);
  const [saveAccess, isSaving] = useAction(async (changes) => {
    await saveMember(changes);
    showToast(changes.role ? `Role changed to ${ROLE_LABELS[changes.role]}` : "Permission saved");
  });
  const roles = isReadOnly ? [] : listAssignableRoles(actor, member);

  async function handleRolePress() {
    const choice = await chooseOption({
      title: "Role",
      options: createRoleOptions(roles),
      selectedValue: member.role,
    });
    if (choice && choice.value !== member.role) saveAccess({ role: choice.value });
  }

  const hint = !isContractor(member) && getHint(actor, member);
  return (
    <>
      <SectionHeader title="Role and permissions" />
      <ListCard>
        <ListRow
          aria-label={`Role: ${ROLE_LABELS[member.role]}`}
          icon="shield-checkmark-outline"
          title={ROLE_LABELS[member.role]}
          subtitle={describeRole(member.role)}
          onPress={roles.length > 0 ? handleRolePress : undefined}
        />
        {!isContractor(member) &&
          Object.entries(PERMISSION_LABELS).map(([permission, label]) => (
            <SwitchRow
              key={permission}
              title={label}
              value={hasPermission(member, permission)}
              disabled={isSaving || isReadOnly || !canSetPermission(actor, member, permission)}
              onValueChange={(isGranted) => saveAccess({ perms: { [permission]: isGranted } })}
            />
          ))}
      </ListCard>
      {hint ? (
        <AppText variant="label" colour="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </>
  );
}
