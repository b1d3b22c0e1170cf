import { hasTemplateContent, TEMPLATE_DEFAULTS } from "@stringline/domain/templates";
import { createMergeProjection } from "./mergePayload";

const mergeTemplate = createMergeProjection(() => ({ ...TEMPLATE_DEFAULTS, builtIn: false }));

/**
 * An unsent save shows as the next version. It links to the version that it supersedes, which has
 * no templateVersion record until the server applies the save.
 */
function projectTemplate(template, op, context) {
  if (template?.saveOpId === op.id) return template;
  const merged = mergeTemplate(template, op, context);
  if (!merged || !hasTemplateContent(op.payload)) return merged;
  return {
    ...merged,
    version: (template?.version ?? 0) + 1,
    saveOpId: op.id,
    savedAt: op.updatedAt,
    savedByUserId: context.userId,
    isUnsent: true,
    supersededVersion: template,
  };
}

export const templateProjections = { template: projectTemplate };
