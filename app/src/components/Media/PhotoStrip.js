import { useNavigation } from "@react-navigation/native";
import { usePhotos } from "../../hooks/usePhotos";
import ThumbnailRow from "./ThumbnailRow";

/** Shows those of `photos` that belong to `ownerRef`; a tap opens the viewer. */
export default function PhotoStrip({ ownerRef, photos, isEditable = false }) {
  const navigation = useNavigation();
  const { addPhotos } = usePhotos();
  return (
    <ThumbnailRow
      photos={photos.filter((photo) => photo.ownerRef === ownerRef)}
      onPress={(photo) =>
        navigation.navigate("PhotoViewer", { ownerRef, photoId: photo.id, isEditable })
      }
      onAdd={isEditable ? (source) => addPhotos(ownerRef, { source }) : undefined}
    />
  );
}
