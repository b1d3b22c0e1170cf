import { StyleSheet } from "react-native";
import MediaImage from "../Media/MediaImage";
import IconTile from "../ui/IconTile";

export default function ItemThumbnail({ photoUrl, icon, tone }) {
  return photoUrl ? (
    <MediaImage isThumbnail url={photoUrl} label="Photo" style={styles.photo} />
  ) : (
    <IconTile icon={icon} tone={tone} />
  );
}

const styles = StyleSheet.create({
  photo: { width: 40, height: 40 },
});
