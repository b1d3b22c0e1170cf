import { useNavigation } from "@react-navigation/native";
import { listNewEvidencePhotoIds } from "@stringline/domain/defectRules";
import { createDefectOwnerRef, createEvidenceOwnerRef } from "@stringline/domain/ownerRef";
import { StyleSheet, View } from "react-native";
import { usePhotos } from "../../hooks/usePhotos";
import { colours, radii, spacing, tones } from "../../styles/tokens";
import { formatDateTime } from "../../utils/Date/dates";
import { listEvidencePhotos, listFoundPhotos } from "../../utils/Defects/defectPhotos";
import MediaImage from "../Media/MediaImage";
import AppText from "../ui/AppText";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";

function EmptyTile({ label, emptyText, onAdd }) {
  const Container = onAdd ? Touchable : View;
  return (
    <Container
      style={[styles.tile, styles.emptyTile, onAdd && styles.addTile]}
      {...(onAdd && { onPress: onAdd, "aria-label": `Add a ${label.toLowerCase()} photo` })}
    >
      <Icon
        name={onAdd ? "camera-outline" : "image-outline"}
        size={26}
        colour={onAdd ? "primary" : "inputBorder"}
      />
      <AppText
        variant="caption"
        weight="medium"
        colour={onAdd ? "blue" : "secondaryText"}
        align="center"
      >
        {onAdd ? "Add a photo" : emptyText}
      </AppText>
    </Container>
  );
}

/** Shows `photo`, one of the `photoCount` that the viewer pages through. */
function PhotoTile({ label, emptyText, ownerRef, photo, photoCount, isEditable, timeZone }) {
  const navigation = useNavigation();
  const { addPhotos } = usePhotos();
  return (
    <Column fill gap="xs">
      {photo ? (
        <Touchable
          aria-label={`${label} photo`}
          onPress={() =>
            navigation.navigate("PhotoViewer", { ownerRef, photoId: photo.id, isEditable })
          }
        >
          <MediaImage
            url={photo.annotatedUrl ?? photo.originalUrl}
            label={photo.caption ?? ""}
            style={styles.tile}
          />
          {photoCount > 1 && (
            <Chip
              label={String(photoCount)}
              icon="images"
              appearance="solid"
              style={styles.count}
            />
          )}
        </Touchable>
      ) : (
        <EmptyTile
          label={label}
          emptyText={emptyText}
          onAdd={isEditable ? () => addPhotos(ownerRef) : undefined}
        />
      )}
      <AppText variant="caption" colour="secondaryText">
        <AppText variant="caption" weight="bold">
          {label}
        </AppText>
        {photo && ` ${formatDateTime(photo.takenAt, timeZone)}`}
      </AppText>
    </Column>
  );
}

/** The first photo of the defect beside the latest evidence. */
export default function PhotoComparison({ defect, permissions, timeZone }) {
  const foundPhotos = listFoundPhotos(defect);
  const evidencePhotos = listEvidencePhotos(defect);
  const newEvidenceIds = listNewEvidencePhotoIds(defect);
  const newEvidence = evidencePhotos.findLast(({ id }) => newEvidenceIds.includes(id));
  return (
    <Row align="flex-start">
      <PhotoTile
        label="Found"
        emptyText="No photo"
        ownerRef={createDefectOwnerRef(defect.id)}
        photo={foundPhotos[0]}
        photoCount={foundPhotos.length}
        isEditable={permissions.canEdit}
        timeZone={timeZone}
      />
      <PhotoTile
        label={newEvidence || evidencePhotos.length === 0 ? "Fixed" : "Earlier"}
        emptyText="Not fixed yet"
        ownerRef={createEvidenceOwnerRef(defect.id)}
        photo={newEvidence ?? evidencePhotos.at(-1)}
        photoCount={evidencePhotos.length}
        isEditable={permissions.canAddEvidence}
        timeZone={timeZone}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: "100%", aspectRatio: 10 / 7 },
  emptyTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.control - 2,
    backgroundColor: colours.screen,
  },
  addTile: {
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colours.illustrationLine,
    backgroundColor: tones.blue.tint,
  },
  count: { position: "absolute", right: 6, bottom: 6 },
});
