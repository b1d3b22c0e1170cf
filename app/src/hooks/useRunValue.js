import { replaceEqualDeep } from "@tanstack/react-query";
import { useState } from "react";
import { useRun } from "../context/RunContext";
import { useWorkspace, useWorkspaceValue } from "../context/WorkspaceContext";
import { createResultEdit } from "../utils/Run/runEdits";
import { getRunState } from "../utils/Run/runState";

function createValueStabiliser() {
  let previousValue;
  return (value) => (previousValue = replaceEqualDeep(previousValue, value));
}

/** Re-renders only when the content of `select(runState)` changes. */
export function useInspectionValue(inspectionId, select) {
  const [stabiliseValue] = useState(createValueStabiliser);
  return useWorkspaceValue(({ view }) => stabiliseValue(select(getRunState(view, inspectionId))));
}

/** useInspectionValue for the open run. */
export function useRunValue(select) {
  return useInspectionValue(useRun().inspectionId, select);
}

/** For event handlers: reads the open run without subscribing to it, and saves its results. */
export function useRunActions() {
  const workspace = useWorkspace();
  const { inspectionId, draftFlushers } = useRun();
  const readRunState = () => getRunState(workspace.view, inspectionId);
  return {
    readRunState,
    saveResults(entries, changes) {
      const runState = readRunState();
      return workspace.saveEdits(
        entries.map((entry) => createResultEdit(runState, entry, changes)),
      );
    },
    /** Saves text that is still being typed. Resolves with false if any of it failed to save. */
    async flushDrafts() {
      return (await Promise.all([...draftFlushers].map((flushDraft) => flushDraft()))).every(
        Boolean,
      );
    },
  };
}
