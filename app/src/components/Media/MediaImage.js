import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useMediaUri } from "../../hooks/useMediaUri";
import { radii, tones } from "../../styles/tokens";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";

/**
 * Shows the image at a media `url`, or says that it is not downloaded. `style` sets its size.
 * `isFullSize` keeps every pixel, for an image that can be zoomed. `isThumbnail` downloads only a
 * small copy of a photo.
 */
export default function MediaImage({
  url,
  label,
  contentFit = "cover",
  isFullSize = false,
  isThumbnail = false,
  style,
}) {
  const { uri, isUnavailable } = useMediaUri(url, { isThumbnail });
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          recyclingKey={url}
          allowDownscaling={!isFullSize}
          draggable={false}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isUnavailable && (
        <>
          <Icon name="cloud-offline-outline" size={18} colour="grey" />
          <AppText
            variant="caption"
            colour="grey"
            align="center"
            allowFontScaling={false}
            style={styles.message}
          >
            Not downloaded
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control - 2,
    backgroundColor: tones.grey.tint,
  },
  message: { fontSize: 10, lineHeight: 12 },
});
