import { usePreference } from "./usePreference";

const MAX_SAVED_POSITIONS = 20;
const NO_POSITIONS = [];

/** Where a run was left on this phone. Returns `[position, savePosition, isLoaded]`. */
export function useRunPosition(inspectionId) {
  const [positions, savePositions, isLoaded] = usePreference("run.positions", NO_POSITIONS);
  const isCurrent = (position) => position.inspectionId === inspectionId;
  function savePosition(position) {
    const otherPositions = positions.filter((other) => !isCurrent(other));
    return savePositions(
      [{ inspectionId, ...position }, ...otherPositions].slice(0, MAX_SAVED_POSITIONS),
    );
  }
  return [positions.find(isCurrent), savePosition, isLoaded];
}
