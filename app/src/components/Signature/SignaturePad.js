import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { useGateways } from "../../context/GatewayContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useStrokeGesture } from "../../hooks/useStrokeGesture";
import { colours, radii, spacing } from "../../styles/tokens";
import { createSmoothPath, getBounds } from "../../utils/Drawing/paths";
import FieldFrame, { controlStyles } from "../Form/FieldFrame";
import AppText from "../ui/AppText";
import TextButton from "../ui/TextButton";

const PAD_HEIGHT = 190;
const IMAGE_SIZE = { width: 270, height: 90 };
const IMAGE_MARGIN = 6;
/** A smaller mark is a stray touch, not a signature. */
const MIN_SIGNATURE_EXTENT = 20;

function Strokes({ strokes, ...svgProps }) {
  return (
    <Svg {...svgProps}>
      {strokes.map((points, index) => (
        <Path
          key={index}
          d={createSmoothPath(points)}
          stroke={colours.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      ))}
    </Svg>
  );
}

/**
 * `ref` gets `clear()`, and `saveSignature()`, which resolves with a PNG saved as by media.saveFile,
 * or with null when the pad is empty. `onChange` is called after each stroke.
 */
export default function SignaturePad({ ref, error, onChange }) {
  const { viewCapture } = useGateways();
  const { media } = useWorkspace();
  const imageRef = useRef(null);
  const [strokes, setStrokes] = useState([]);
  const { gesture, points } = useStrokeGesture((strokePoints) => {
    setStrokes((current) => [...current, strokePoints]);
    onChange?.();
  });
  const bounds = strokes.length > 0 ? getBounds(strokes.flat()) : null;
  const isSigned = bounds !== null && Math.max(bounds.width, bounds.height) >= MIN_SIGNATURE_EXTENT;

  useImperativeHandle(ref, () => ({
    clear: () => setStrokes([]),
    saveSignature: async () =>
      isSigned
        ? media.saveFile({ uri: await viewCapture.captureView(imageRef, "png") }, "signature")
        : null,
  }));

  return (
    <FieldFrame error={isSigned ? undefined : error}>
      <View>
        {/* Hidden under the pad: the strokes cropped to their bounds, which is what is saved. */}
        <View ref={imageRef} aria-hidden collapsable={false} style={styles.image}>
          {bounds && (
            <Strokes
              strokes={strokes}
              {...IMAGE_SIZE}
              preserveAspectRatio="xMinYMid meet"
              viewBox={[
                bounds.x - IMAGE_MARGIN,
                bounds.y - IMAGE_MARGIN,
                bounds.width + 2 * IMAGE_MARGIN,
                bounds.height + 2 * IMAGE_MARGIN,
              ].join(" ")}
            />
          )}
        </View>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label="Signature pad"
            collapsable={false}
            style={[styles.pad, error && !isSigned && controlStyles.invalid]}
          >
            <View style={styles.baseline}>
              <AppText variant="label" colour="secondaryText" selectable={false}>
                Sign above the line
              </AppText>
            </View>
            <Strokes
              strokes={points.length > 0 ? [...strokes, points] : strokes}
              width="100%"
              height={PAD_HEIGHT}
              style={styles.strokes}
            />
          </View>
        </GestureDetector>
        {strokes.length > 0 && (
          <TextButton
            label="Clear"
            icon="refresh"
            style={styles.clear}
            onPress={() => setStrokes([])}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  image: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.xs,
    ...IMAGE_SIZE,
    backgroundColor: colours.surface,
  },
  pad: {
    height: PAD_HEIGHT,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  baseline: {
    marginHorizontal: spacing.edge,
    paddingVertical: spacing.card,
    borderTopWidth: 1,
    borderTopColor: colours.buttonBorder,
  },
  strokes: { position: "absolute", pointerEvents: "none" },
  clear: { position: "absolute", right: spacing.edge, bottom: 0 },
});
