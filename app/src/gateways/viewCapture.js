import { captureRef } from "react-native-view-shot";

export const viewCapture = {
  /**
   * Returns the URI of a temporary image of the view, at its size in pixels. `format` is "jpg" or
   * "png". iOS can draw a view larger than the screen only with useRenderInContext.
   */
  captureView: (viewRef, format) =>
    captureRef(viewRef, { format, quality: 0.85, result: "tmpfile", useRenderInContext: true }),
};
