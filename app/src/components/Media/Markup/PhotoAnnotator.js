import { useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";
import { useDialogs } from "../../../context/DialogContext";
import { useGateways } from "../../../context/GatewayContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { useAction } from "../../../hooks/useAction";
import { useAndroidBack } from "../../../hooks/useAndroidBack";
import { useMediaUri } from "../../../hooks/useMediaUri";
import { MARKUP_COLOURS } from "../../../styles/markupColours";
import Button from "../../ui/Button";
import IconButton from "../../ui/IconButton";
import Notice from "../../ui/Notice";
import DarkFrame from "../DarkFrame";
import MarkupCanvas from "./MarkupCanvas";
import MarkupLayer from "./MarkupLayer";
import MarkupToolbar from "./MarkupToolbar";
import { useUndoHistory } from "./useUndoHistory";

const MAX_TEXT_LENGTH = 60;

/** A capture has the view's size in pixels, so this view holds the image at full resolution. */
function FullSizeView({ ref, uri, imageSize, shapes, onLoad }) {
  const size = {
    width: imageSize.width / PixelRatio.get(),
    height: imageSize.height / PixelRatio.get(),
  };
  return (
    <View aria-hidden style={styles.clip}>
      <View ref={ref} collapsable={false} style={[styles.fullSize, size]}>
        <Image
          source={{ uri }}
          fadeDuration={0}
          resizeMethod="scale"
          style={size}
          onLoad={onLoad}
        />
        <MarkupLayer shapes={shapes} imageSize={imageSize} size={size} />
      </View>
    </View>
  );
}

function useImageSize(photo, uri) {
  const { data } = useQuery({
    queryKey: ["imageSize", uri],
    queryFn: () =>
      new Promise((resolve, reject) =>
        Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
      ),
    enabled: Boolean(uri) && !photo.width,
  });
  return uri && (photo.width ? { width: photo.width, height: photo.height } : data);
}

/** A full-screen dialog. `onSave` receives `{ changes, uploads }`: the vectors and a flattened copy. */
export default function PhotoAnnotator({ photo, onSave, onClose }) {
  const { viewCapture } = useGateways();
  const { media } = useWorkspace();
  const { confirm, promptText } = useDialogs();
  const { uri, isUnavailable } = useMediaUri(photo.originalUrl);
  const imageSize = useImageSize(photo, uri);
  const fullSizeRef = useRef(null);
  const [isImageLoaded, setIsImageLoaded] = useState(false);
  const [tool, setTool] = useState("arrow");
  const [colour, setColour] = useState(MARKUP_COLOURS[0].colour);
  const {
    value: shapes,
    setValue: setShapes,
    isChanged,
    undo,
    redo,
  } = useUndoHistory(photo.markup ?? []);

  async function createEdit() {
    if (shapes.length === 0) return { changes: { markup: [], annotatedUrl: null }, uploads: [] };
    const upload = await media.saveFile(
      { uri: await viewCapture.captureView(fullSizeRef, "jpg") },
      "photo",
    );
    return { changes: { markup: shapes, annotatedUrl: upload.url }, uploads: [upload] };
  }

  const [save, isSaving] = useAction(async () => {
    if (isChanged) await onSave(await createEdit());
    onClose();
  });

  async function handleShape(shape) {
    if (shape.type !== "text") return setShapes([...shapes, shape]);
    const text = await promptText({
      title: "Add text",
      label: "Text on the photo",
      submitLabel: "Add",
      maxLength: MAX_TEXT_LENGTH,
    });
    return text && setShapes([...shapes, { ...shape, text }]);
  }

  async function handleClose() {
    const discardQuestion = {
      title: "Discard your markup?",
      message: "The photo stays as it was.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      isDestructive: true,
    };
    if (!isChanged || (await confirm(discardQuestion))) onClose();
  }
  useAndroidBack(handleClose);

  const actions = (
    <>
      <IconButton
        icon="arrow-undo"
        label="Undo"
        colour="inverseText"
        disabled={!undo}
        onPress={undo}
      />
      <IconButton
        icon="arrow-redo"
        label="Redo"
        colour="inverseText"
        disabled={!redo}
        onPress={redo}
      />
      <IconButton
        icon="trash-outline"
        label="Clear markup"
        colour="inverseText"
        disabled={shapes.length === 0}
        onPress={() => setShapes([])}
      />
    </>
  );
  return (
    <View aria-modal style={styles.overlay}>
      {imageSize && (
        <FullSizeView
          ref={fullSizeRef}
          uri={uri}
          imageSize={imageSize}
          shapes={shapes}
          onLoad={() => setIsImageLoaded(true)}
        />
      )}
      <DarkFrame title="Mark up" actions={actions} onClose={handleClose}>
        {isUnavailable && (
          <Notice
            tone="amber"
            message="The original photo isn't downloaded. Try again when you have signal."
          />
        )}
        <MarkupCanvas
          uri={uri}
          imageSize={imageSize}
          shapes={shapes}
          tool={tool}
          colour={colour}
          onShape={handleShape}
        />
        <MarkupToolbar
          tool={tool}
          colour={colour}
          onToolChange={setTool}
          onColourChange={setColour}
        >
          <Button
            label="Save markup"
            isLoading={isSaving}
            disabled={!isImageLoaded}
            onPress={save}
          />
        </MarkupToolbar>
      </DarkFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0 },
  clip: { position: "absolute", inset: 0, overflow: "hidden" },
  fullSize: { position: "absolute" },
});
