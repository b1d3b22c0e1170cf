import { StyleSheet, View } from "react-native";
import { usePhotos } from "../../hooks/usePhotos";
import { colours, radii, shadows, spacing } from "../../styles/tokens";
import Fab, { FAB_CLEARANCE } from "../ui/Fab";
import IconButton from "../ui/IconButton";

/** The floating buttons of a defect list. `onRaise` receives the photos taken first, if any. */
export default function RaiseDefectButtons({ bottomInset, onRaise }) {
  const { captureDrafts } = usePhotos();

  async function handleCamera() {
    const drafts = await captureDrafts({ source: "camera" });
    if (drafts.length > 0) onRaise(drafts);
  }

  return (
    <View style={[styles.overlay, { bottom: bottomInset }]}>
      <IconButton
        icon="camera-outline"
        label="Photograph a defect"
        style={styles.camera}
        onPress={handleCamera}
      />
      <Fab label="Raise a defect" onPress={onRaise} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  camera: {
    position: "absolute",
    right: FAB_CLEARANCE - spacing.xs,
    bottom: spacing.xl,
    borderWidth: 1,
    borderColor: colours.buttonBorder,
    borderRadius: radii.round,
    backgroundColor: colours.surface,
    boxShadow: shadows.card,
  },
});
