import { memo } from "react";
import { StyleSheet } from "react-native";
import { useBottomInset } from "../../hooks/useBottomInset";
import { usePhotos } from "../../hooks/usePhotos";
import { colours, radii, shadows, spacing } from "../../styles/tokens";
import Fab, { FAB_CLEARANCE } from "../ui/Fab";
import IconButton from "../ui/IconButton";

/** The floating buttons of a defect list. `onRaise` receives the photos taken first, if any. */
function RaiseDefectButtons({ onRaise }) {
  const marginBottom = useBottomInset();
  const { captureDrafts } = usePhotos();

  async function handleCamera() {
    const drafts = await captureDrafts({ source: "camera" });
    if (drafts.length > 0) onRaise(drafts);
  }

  return (
    <>
      <IconButton
        icon="camera-outline"
        label="Photograph a defect"
        style={[styles.camera, { marginBottom }]}
        onPress={handleCamera}
      />
      <Fab label="Raise a defect" onPress={onRaise} />
    </>
  );
}

export default memo(RaiseDefectButtons);

const styles = StyleSheet.create({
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
