import { createHash } from "node:crypto";
import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { groupBy } from "@stringline/domain/collections";
import { isContractor } from "@stringline/domain/permissions";
import { deriveUuid } from "../../deriveUuid.js";

const CHECKLIST_DIRECTORY = join(import.meta.dirname, "../../../checklists");

/** One file per version, named <slug>.v<version>.json. A released file never changes. */
const allVersions = globSync("*.json", { cwd: CHECKLIST_DIRECTORY })
  .sort()
  .map((fileName) => JSON.parse(readFileSync(join(CHECKLIST_DIRECTORY, fileName), "utf8")))
  .map((content) => ({ setupFields: [], ...content, orgId: null, builtIn: true, archived: false }))
  .sort((left, right) => left.version - right.version);

const versionsById = groupBy(allVersions, (template) => template.id);

export const BUILT_IN_CATALOGUE_HASH = createHash("sha256")
  .update(JSON.stringify(allVersions))
  .digest("base64url")
  .slice(0, 12);

/** Returns the latest version when `version` is omitted, or undefined if there is no such template. */
export function findBuiltInTemplate(id, version) {
  const versions = versionsById.get(id);
  return version ? versions?.find((template) => template.version === version) : versions?.at(-1);
}

/** Returns undefined if `id` is not a built-in template. */
export function listBuiltInVersions(id) {
  return versionsById.get(id);
}

export function listBuiltInTemplates() {
  return [...versionsById.values()].map((versions) => versions.at(-1));
}

export function listBuiltInFeedEntries(membership) {
  if (isContractor(membership)) return [];
  return allVersions.map((template) => {
    if (template === findBuiltInTemplate(template.id))
      return { entity: "template", id: template.id, deleted: false, data: template };
    const id = deriveUuid(template.id, template.version);
    return {
      entity: "templateVersion",
      id,
      deleted: false,
      data: { ...template, id, templateId: template.id },
    };
  });
}
