import { pickProperties } from "@stringline/domain/collections";
import { TEMPLATE_CONTENT_FIELDS } from "@stringline/domain/templates";
import { useEffect, useMemo, useRef } from "react";
import { usePreference } from "./usePreference";
import { useCachedRecord } from "./useRecords";

// Without `templateId`, each hook concerns the one template that has not been saved yet.

function getDraftName(templateId) {
  return `templateDraft.${templateId ?? "new"}`;
}

/** Returns `[storedDraft, storeDraft, isLoaded]`; `storedDraft` is null without unsaved edits. */
export function useStoredDraft(templateId) {
  return usePreference(getDraftName(templateId), null);
}

/** Holds `{ itemId, sectionId, values }` while the item form has edits that are not in the draft. */
export function useUnfinishedItem(templateId) {
  return usePreference(`${getDraftName(templateId)}.item`, null);
}

/**
 * The editor's working copy of a template, which is stored on the phone at each change. Returns
 * `{ template, draft, hasEdits, isLoaded, updateDraft, discardDraft }`. `updateDraft(change)` merges
 * the fields that `change(draft)` returns.
 */
export function useTemplateDraft(templateId) {
  const template = useCachedRecord("template", templateId);
  const [storedDraft, storeDraft, isLoaded] = useStoredDraft(templateId);
  const draft = useMemo(
    () =>
      storedDraft ??
      (template && {
        ...pickProperties(template, TEMPLATE_CONTENT_FIELDS),
        baseVersion: template.version,
      }),
    [storedDraft, template],
  );
  // An undo action outlives the render that created it, and must apply to the latest draft.
  const draftRef = useRef(draft);
  useEffect(() => {
    draftRef.current = draft;
  }, [draft]);

  function updateDraft(change) {
    draftRef.current = { ...draftRef.current, ...change(draftRef.current) };
    return storeDraft(draftRef.current);
  }

  return {
    template,
    draft,
    hasEdits: Boolean(storedDraft),
    isLoaded,
    updateDraft,
    discardDraft: () => storeDraft(null),
  };
}
