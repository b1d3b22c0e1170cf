import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useSettingsAction } from "../../hooks/useSettingsAction";
import Notice from "../ui/Notice";

/** Renders nothing unless the user has denied notifications. */
export default function PermissionNotice({ style }) {
  const { isDenied } = useNotificationPermission();
  const settingsAction = useSettingsAction();
  if (!isDenied) return null;
  return (
    <Notice
      tone="amber"
      icon="notifications-off"
      title="Reminders won't ring on this phone"
      message="Notifications are turned off for Stringline. Allow them in Settings."
      action={settingsAction}
      style={style}
    />
  );
}
