import { CROP_ASPECT_RATIO, getCropRegion } from "@stringline/domain/documents";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useMediaUri } from "../../hooks/useMediaUri";
import { colours, radii } from "../../styles/tokens";
import Pin, { PIN_HEIGHT, PIN_WIDTH } from "../Map/Pin";
import MediaImage from "../Media/MediaImage";

function formatPercent(fraction) {
  return `${100 * fraction}%`;
}

function PageCrop({ page, planPosition }) {
  const { uri } = useMediaUri(page.url);
  if (!uri) return <MediaImage url={page.url} style={StyleSheet.absoluteFill} />;
  const { region, pin } = getCropRegion(page, planPosition);
  const pageStyle = {
    position: "absolute",
    left: formatPercent(-region.left / region.width),
    top: formatPercent(-region.top / region.height),
    width: formatPercent(page.width / region.width),
    height: formatPercent(page.height / region.height),
  };
  return (
    <>
      <Image source={{ uri }} contentFit="fill" style={pageStyle} />
      <View style={[styles.pin, { left: formatPercent(pin.x), top: formatPercent(pin.y) }]}>
        <Pin tone="red" />
      </View>
    </>
  );
}

/** The server's crop. Until that is on this phone, the same region of `page`, if it is given. */
export default function CropImage({ planPosition, page }) {
  const { cropUrl } = planPosition;
  const { isUnavailable } = useMediaUri(cropUrl);
  if (!page && !cropUrl) return null;
  return (
    <View accessible role="img" aria-label="The plan around the pin" style={styles.frame}>
      {page && (!cropUrl || isUnavailable) ? (
        <PageCrop page={page} planPosition={planPosition} />
      ) : (
        <MediaImage url={cropUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: CROP_ASPECT_RATIO,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radii.control - 2,
  },
  pin: { position: "absolute", marginLeft: -PIN_WIDTH / 2, marginTop: -PIN_HEIGHT },
});
