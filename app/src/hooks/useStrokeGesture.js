import { useRef, useState } from "react";
import { usePanGesture } from "react-native-gesture-handler";

const MAX_STROKE_POINTS = 2000;

/**
 * Tracks one finger. Returns `{ gesture, points }`, where `points` are the `[x, y]` of the stroke in
 * progress, in the view's coordinates. `onStroke` receives them when the finger lifts.
 */
export function useStrokeGesture(onStroke) {
  const [points, setPoints] = useState([]);
  // Events can arrive faster than renders, so the latest points are also held outside state.
  const pointsRef = useRef([]);

  function replacePoints(newPoints) {
    pointsRef.current = newPoints;
    setPoints(newPoints);
  }

  function handleBegin({ x, y }) {
    replacePoints([[x, y]]);
  }

  function handleUpdate({ x, y }) {
    replacePoints([...pointsRef.current.slice(0, MAX_STROKE_POINTS - 1), [x, y]]);
  }

  function handleFinalize() {
    if (pointsRef.current.length > 0) onStroke(pointsRef.current);
    replacePoints([]);
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: handleBegin,
    onUpdate: handleUpdate,
    onFinalize: handleFinalize,
  });
  return { gesture, points };
}
