import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStrokeGesture } from "../../../hooks/useStrokeGesture";
import { fitSize, getBounds } from "../../../utils/Drawing/paths";
import { createShape } from "./createShape";
import MarkupLayer from "./MarkupLayer";

/** A shorter drag is a stray touch. */
const MIN_DRAG_POINTS = 8;

function DrawingSurface({ uri, imageSize, viewSize, shapes, tool, colour, onShape }) {
  const toShape = (points) => createShape({ type: tool, colour, points, viewSize, imageSize });
  const { gesture, points } = useStrokeGesture((strokePoints) => {
    const { width, height } = getBounds(strokePoints);
    if (tool === "text" || Math.max(width, height) >= MIN_DRAG_POINTS)
      onShape(toShape(strokePoints));
  });
  const isDrawing = points.length > 1 && tool !== "text";
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Photo to mark up"
        collapsable={false}
        style={viewSize}
      >
        <Image source={{ uri }} draggable={false} style={StyleSheet.absoluteFill} />
        <MarkupLayer
          shapes={isDrawing ? [...shapes, toShape(points)] : shapes}
          imageSize={imageSize}
          size={viewSize}
        />
      </View>
    </GestureDetector>
  );
}

/** Fits the photo in the free space, and reports each drawn shape through `onShape`. */
export default function MarkupCanvas({ imageSize, ...props }) {
  const [frame, setFrame] = useState(null);
  return (
    <View style={styles.frame} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {frame && imageSize && (
        <DrawingSurface imageSize={imageSize} viewSize={fitSize(imageSize, frame)} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
