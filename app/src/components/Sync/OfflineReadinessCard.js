import { formatCount } from "@stringline/domain/labels";
import { isContractor } from "@stringline/domain/permissions";
import { ActivityIndicator } from "react-native";
import { useMembership } from "../../hooks/useMembership";
import { useHasPulled } from "../../hooks/useSyncStatus";
import { colours } from "../../styles/tokens";
import { formatInZone } from "../../utils/Date/dates";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import SectionHeader from "../ui/SectionHeader";
import { useOfflineReadiness } from "./useOfflineReadiness";

function describeContent({ until, visitCount, documentCount, defectCount }, membership) {
  if (isContractor(membership))
    return defectCount > 0
      ? `${formatCount(defectCount, "defect")}, with photos`
      : "No defects are waiting for you";
  const lastDay = formatInZone(until, undefined, "d MMMM");
  if (visitCount === 0) return `No visits of yours to ${lastDay}`;
  const documents = documentCount > 0 ? ` and ${formatCount(documentCount, "document")}` : "";
  return `${formatCount(visitCount, "visit")}${documents}, to ${lastDay}`;
}

/** Returns `{ icon?, colour?, title, detail? }`. Without `icon`, the preparation is running. */
function describeReadiness({ hasPulled, readiness, error, membership }) {
  const warning = { icon: "alert-circle", colour: "amber" };
  if (!hasPulled)
    return {
      ...warning,
      title: "Not ready yet",
      detail: "Your work downloads with the first sync.",
    };
  if (error)
    return { ...warning, title: "Not ready yet", detail: "Check that this phone has free space." };
  if (!readiness) return { title: "Downloading what you need" };
  const title = describeContent(readiness, membership);
  if (readiness.missingCount === 0) return { icon: "checkmark-circle", colour: "pass", title };
  return {
    ...warning,
    title,
    detail: `${formatCount(readiness.missingCount, "download")} still to finish when you have signal.`,
  };
}

export default function OfflineReadinessCard() {
  const membership = useMembership();
  const hasPulled = useHasPulled();
  const { data: readiness, error } = useOfflineReadiness({ enabled: hasPulled });
  const { icon, colour, title, detail } = describeReadiness({
    hasPulled,
    readiness,
    error,
    membership,
  });
  return (
    <>
      <SectionHeader title="Ready for offline use" />
      <Card>
        <Row>
          {icon ? (
            <Icon name={icon} colour={colour} />
          ) : (
            <ActivityIndicator color={colours.primary} />
          )}
          <Column fill>
            <AppText>{title}</AppText>
            {detail && (
              <AppText variant="label" colour="secondaryText">
                {detail}
              </AppText>
            )}
          </Column>
        </Row>
      </Card>
    </>
  );
}
