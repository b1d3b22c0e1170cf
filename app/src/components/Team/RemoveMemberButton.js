import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@stringline/domain/labels";
import { canChangeBooking, isContractor, isManager } from "@stringline/domain/permissions";
import { deleteMembership } from "../../api/team";
import { useDialogs } from "../../context/DialogContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAction } from "../../hooks/useAction";
import { useOpenWork } from "../../hooks/useMemberActions";
import { useIsReadOnly, useMembership, useTeam } from "../../hooks/useMembership";
import Button from "../ui/Button";
import { showToast } from "../ui/toasts";
import { formatDisciplines, formatMemberLine } from "./memberText";

const SKIP_OPTION = { value: "skip", label: "Decide later", icon: "time-outline", isAction: true };
const TAKE_OVER_OPTION = {
  value: "takeOver",
  label: "No contractor",
  description: "Your own team does the work",
  successor: null,
};

/** Members of the same trade or discipline come first. */
function createSuccessorOptions(member, candidates) {
  const isSimilar = ({ trade, disciplines }) =>
    (Boolean(trade) && trade === member.trade) ||
    disciplines.some((discipline) => member.disciplines.includes(discipline));
  return candidates
    .filter(({ id }) => id !== member.id)
    .sort((left, right) => Number(isSimilar(right)) - Number(isSimilar(left)))
    .map((successor) => ({
      value: successor.id,
      label: successor.name,
      description: formatDisciplines(successor.disciplines) || formatMemberLine(successor),
      successor,
    }));
}

/** Offers the member's open work for reassignment, confirms, and removes them. */
export default function RemoveMemberButton({ member }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const actor = useMembership();
  const isReadOnly = useIsReadOnly();
  const { members, contractors } = useTeam();
  const { chooseOption, confirm } = useDialogs();
  const { entity, records, createPayload } = useOpenWork(member);
  const workLabel = formatCount(records.length, `open ${entity}`);
  const canReassign = !isReadOnly && (isContractor(member) || canChangeBooking(actor, {}));

  function chooseSuccessor() {
    if (records.length === 0 || !canReassign) return SKIP_OPTION;
    const options = createSuccessorOptions(member, isContractor(member) ? contractors : members);
    if (isContractor(member) && isManager(actor)) options.push(TAKE_OVER_OPTION);
    return chooseOption({
      title: `Who takes their ${workLabel}?`,
      options: [SKIP_OPTION, ...options],
    });
  }

  const [removeMember, isRemoving] = useAction(async (choice) => {
    await deleteMembership(workspace.client, member.id);
    if (choice !== SKIP_OPTION)
      await workspace.saveEdits(
        records.map(({ id }) => ({
          entity,
          recordId: id,
          payload: createPayload(choice.successor),
        })),
      );
    await workspace.engine.syncRecords();
    showToast(`${member.name} was removed`);
    navigation.goBack();
  });

  async function handlePress() {
    const choice = await chooseSuccessor();
    if (!choice) return;
    const destination =
      choice === SKIP_OPTION
        ? "will need reassigning"
        : `will go to ${choice.successor?.name ?? "your own team"}`;
    const isConfirmed = await confirm({
      title: `Remove ${member.name}?`,
      message: [
        "They lose access straight away. Their name stays on their records.",
        records.length > 0 && `Their ${workLabel} ${destination}.`,
      ]
        .filter(Boolean)
        .join(" "),
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) removeMember(choice);
  }

  return (
    <Button
      label="Remove from team"
      icon="person-remove-outline"
      variant="dangerOutline"
      isLoading={isRemoving}
      onPress={handlePress}
    />
  );
}
