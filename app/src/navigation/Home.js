import { isContractor } from "@stringline/domain/permissions";
import NotificationEffects from "../components/Notifications/NotificationEffects";
import PhotoRecovery from "../components/Media/PhotoRecovery";
import LocalReminders from "../components/Schedule/LocalReminders";
import OfflinePreparation from "../components/Sync/OfflinePreparation";
import { useMembership } from "../hooks/useMembership";
import Portal from "../pages/Portal/Portal";
import HomeTabs from "./HomeTabs";

/** The root page of a workspace, with the effects that run for as long as it is open. */
export default function Home() {
  const membership = useMembership();
  return (
    <>
      {isContractor(membership) ? <Portal /> : <HomeTabs />}
      <NotificationEffects />
      <PhotoRecovery />
      <LocalReminders />
      <OfflinePreparation />
    </>
  );
}
