import { useNavigation } from "@react-navigation/native";
import { findReworkRequest, getContractorName } from "@stringline/domain/defectRules";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspaceValue } from "../../context/WorkspaceContext";
import { useDefectSite } from "../../hooks/useDefectSite";
import { DISCIPLINE_ICONS } from "../../styles/icons";
import { listFoundPhotos } from "../../utils/Defects/defectPhotos";
import { describeDueDate, formatDefectReference } from "../../utils/Defects/defectText";
import MediaImage from "../Media/MediaImage";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import SeverityChip from "../ui/SeverityChip";
import StatusChip from "../ui/StatusChip";

const THUMBNAIL_SIZE = 64;

/** Opens the defect when pressed. With a boolean `isSelected` it is a checkbox that calls `onToggle(id)`. */
function DefectCard({ defect, isSelected, onToggle }) {
  const navigation = useNavigation();
  const { clock } = useGateways();
  const site = useDefectSite(defect);
  const contractor = useWorkspaceValue(({ view }) =>
    view.getRecord("membership", defect.contractorMembershipId),
  );
  const [photo] = listFoundPhotos(defect);
  const due = describeDueDate(defect, clock.now(), site?.timeZone);
  const handleToggle = onToggle && (() => onToggle(defect.id));
  const isCheckbox = isSelected !== undefined;
  // The portal lists a contractor's own defects under their site.
  const details = defect.site
    ? [defect.locationDescription]
    : [site?.name, contractor && getContractorName(contractor)];

  return (
    <Card
      gap="md"
      tone={isSelected ? "blue" : undefined}
      isTinted={Boolean(isSelected)}
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={isSelected}
      onPress={
        isCheckbox
          ? handleToggle
          : () => navigation.navigate("DefectDetail", { defectId: defect.id })
      }
      onLongPress={handleToggle}
    >
      <Row gap="lg" align="flex-start">
        {photo ? (
          <MediaImage
            isThumbnail
            url={photo.annotatedUrl ?? photo.originalUrl}
            label=""
            style={styles.thumbnail}
          />
        ) : (
          <IconTile
            icon={DISCIPLINE_ICONS[defect.discipline] ?? "warning-outline"}
            tone="grey"
            size={THUMBNAIL_SIZE}
          />
        )}
        <Column fill>
          <AppText weight="medium" numberOfLines={3}>
            {defect.title}
          </AppText>
          <AppText variant="label" colour="secondaryText" numberOfLines={2}>
            {[formatDefectReference(defect), ...details].filter(Boolean).join(" · ")}
          </AppText>
        </Column>
        {isCheckbox && (
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={24}
            colour={isSelected ? "primary" : "inputBorder"}
          />
        )}
      </Row>
      <Row wrap style={styles.chips}>
        <SeverityChip severity={defect.severity} />
        {findReworkRequest(defect)?.from === "pending_review" && defect.status === "in_progress" ? (
          <Chip label="Sent back" icon="arrow-undo" tone="amber" />
        ) : (
          <StatusChip status={defect.status} />
        )}
        {due && (
          <AppText
            variant="label"
            weight={due.isOverdue ? "bold" : "regular"}
            colour={due.isOverdue ? "red" : "secondaryText"}
            style={styles.due}
          >
            {due.label}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

export default memo(DefectCard);

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  chips: { gap: 6 },
  due: { marginLeft: "auto" },
});
