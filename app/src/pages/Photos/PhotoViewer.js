import { parseOwnerRef } from "@stringline/domain/ownerRef";
import { useState } from "react";
import { StyleSheet } from "react-native";
import DarkFrame from "../../components/Media/DarkFrame";
import MediaImage from "../../components/Media/MediaImage";
import ToolButton from "../../components/Media/ToolButton";
import ZoomView from "../../components/Media/ZoomView";
import AppText from "../../components/ui/AppText";
import Column from "../../components/ui/Column";
import IconButton from "../../components/ui/IconButton";
import Row from "../../components/ui/Row";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useAttachmentDeletion } from "../../hooks/useAttachmentDeletion";
import { usePhotoEditing } from "../../hooks/usePhotoEditing";
import { useCachedRecord } from "../../hooks/useRecords";
import { colours, spacing } from "../../styles/tokens";
import { formatDate, formatTime } from "../../utils/Date/dates";

function describeCapture({ takenAt, lat, lng }, timeZone) {
  const time = `${formatDate(takenAt, timeZone)}, ${formatTime(takenAt, timeZone)}`;
  return typeof lat === "number" ? `${time} · ${lat.toFixed(5)}, ${lng.toFixed(5)}` : time;
}

export default function PhotoViewer({ navigation, route }) {
  const { ownerRef, photoId, isEditable } = route.params;
  const { parentEntity, parentId } = parseOwnerRef(ownerRef);
  const workspace = useWorkspace();
  const parent = useCachedRecord(parentEntity, parentId);
  const site = useCachedRecord("site", parent?.siteId) ?? parent?.site;
  const { editMarkup, editCaption } = usePhotoEditing();
  const deleteAttachment = useAttachmentDeletion();
  const [currentId, setCurrentId] = useState(photoId);
  const [showsOriginal, setShowsOriginal] = useState(false);
  const photos = parent?.photos.filter((photo) => photo.ownerRef === ownerRef) ?? [];
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === currentId),
  );
  const photo = photos[index];

  async function saveEdit(edit) {
    await workspace.saveEdits(
      [{ entity: "photo", recordId: photo.id, ownerRef, payload: edit.changes }],
      edit.uploads.map((upload) => ({ ...upload, ownerRef })),
    );
    setShowsOriginal(false);
  }

  function handleMove(step) {
    if (photos[index + step]) setCurrentId(photos[index + step].id);
  }

  function handleDelete() {
    navigation.goBack();
    deleteAttachment("photo", photo);
  }

  if (!photo) return <DarkFrame title="This photo was deleted" onClose={navigation.goBack} />;
  const pagingActions = photos.length > 1 && (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous photo"
        colour="inverseText"
        disabled={index === 0}
        onPress={() => handleMove(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next photo"
        colour="inverseText"
        disabled={index === photos.length - 1}
        onPress={() => handleMove(1)}
      />
    </>
  );
  return (
    <DarkFrame
      title={`Photo ${index + 1} of ${photos.length}`}
      actions={pagingActions}
      onClose={navigation.goBack}
    >
      <ZoomView key={photo.id} contentSize={photo.width ? photo : null} onSwipe={handleMove}>
        <MediaImage
          url={(!showsOriginal && photo.annotatedUrl) || photo.originalUrl}
          label={photo.caption ?? "Site photo"}
          contentFit="contain"
          isFullSize
          style={styles.image}
        />
      </ZoomView>
      <Column gap="xs" style={styles.details}>
        {photo.caption ? <AppText colour="inverseText">{photo.caption}</AppText> : null}
        <AppText variant="label" colour="buttonBorder">
          {describeCapture(photo, site?.timeZone)}
        </AppText>
      </Column>
      <Row gap="xs" style={styles.details}>
        {isEditable && (
          <ToolButton
            icon="brush-outline"
            label="Mark up"
            onPress={() => editMarkup(photo, saveEdit)}
          />
        )}
        {isEditable && (
          <ToolButton
            icon="text-outline"
            label="Caption"
            onPress={() => editCaption(photo, saveEdit)}
          />
        )}
        {photo.annotatedUrl && (
          <ToolButton
            icon="image-outline"
            label="Original"
            isSelected={showsOriginal}
            aria-pressed={showsOriginal}
            onPress={() => setShowsOriginal(!showsOriginal)}
          />
        )}
        {isEditable && <ToolButton icon="trash-outline" label="Delete" onPress={handleDelete} />}
      </Row>
    </DarkFrame>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, borderRadius: 0, backgroundColor: colours.viewerBackground },
  details: { paddingHorizontal: spacing.edge },
});
