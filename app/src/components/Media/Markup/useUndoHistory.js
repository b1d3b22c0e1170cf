import { useState } from "react";

/** State with undo and redo. `undo` and `redo` are null when there is nothing to undo or redo. */
export function useUndoHistory(initialValue) {
  const [{ values, index }, setHistory] = useState({ values: [initialValue], index: 0 });
  const createMove = (step) =>
    values[index + step] ? () => setHistory({ values, index: index + step }) : null;
  return {
    value: values[index],
    isChanged: index > 0,
    setValue: (value) =>
      setHistory({ values: [...values.slice(0, index + 1), value], index: index + 1 }),
    undo: createMove(-1),
    redo: createMove(1),
  };
}
