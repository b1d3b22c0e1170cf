import { formatInteger, ROLE_LABELS } from "@stringline/domain/labels";
import { useSyncExternalStore } from "react";
import Avatar from "../ui/Avatar";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";

/** `workspace` is that of `membership`, which need not be the current one. */
export default function OrganisationRow({
  membership: { organisation, role },
  workspace,
  isCurrent,
  onPress,
}) {
  const unsentCount = useSyncExternalStore(workspace.subscribe, () => workspace.countUnsentWork());
  const isLapsed = organisation.plan === "lapsed";
  return (
    <ListRow
      leading={<Avatar name={organisation.name} size={44} />}
      title={organisation.name}
      subtitle={ROLE_LABELS[role]}
      aria-selected={isCurrent}
      trailing={isCurrent ? <Icon name="checkmark-circle" size={24} colour="primary" /> : undefined}
      onPress={onPress}
    >
      {(unsentCount > 0 || isLapsed) && (
        <Row wrap gap="xs">
          {unsentCount > 0 && (
            <Chip label={`${formatInteger(unsentCount)} to send`} icon="cloud-upload" tone="blue" />
          )}
          {isLapsed && <Chip label="Read-only" icon="lock-closed" tone="amber" />}
        </Row>
      )}
    </ListRow>
  );
}
