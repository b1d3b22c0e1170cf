import { StyleSheet } from "react-native";
import { colours, radii, tones } from "../../styles/tokens";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import MediaImage from "./MediaImage";

/** Thumbnails of `photos`. With `onAdd`, camera and library tiles follow and pass it their source. */
export default function ThumbnailRow({ photos, onPress, onAdd }) {
  if (photos.length === 0 && !onAdd) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id ?? photo.originalUrl}
          aria-label={`Photo ${index + 1}${photo.caption ? `, ${photo.caption}` : ""}`}
          onPress={() => onPress(photo)}
        >
          <MediaImage
            isThumbnail
            url={photo.annotatedUrl ?? photo.originalUrl}
            style={styles.thumbnail}
          />
        </Touchable>
      ))}
      {onAdd && (
        <Row>
          <Touchable
            aria-label="Take a photo"
            style={[styles.thumbnail, styles.addTile]}
            onPress={() => onAdd("camera")}
          >
            <Icon name="camera-outline" size={24} colour="primary" />
          </Touchable>
          <Touchable
            aria-label="Choose from library"
            style={[styles.thumbnail, styles.addTile]}
            onPress={() => onAdd("library")}
          >
            <Icon name="images-outline" size={22} colour="primary" />
          </Touchable>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 60 },
  addTile: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colours.illustrationLine,
    borderRadius: radii.control - 2,
    backgroundColor: tones.blue.tint,
  },
});
