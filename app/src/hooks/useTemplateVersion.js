import { useQuery } from "@tanstack/react-query";
import { useWorkspace, useWorkspaceValue } from "../context/WorkspaceContext";

/** Returns the versions of a template that this phone holds, the current one first. */
export function listLocalVersions(view, templateId) {
  const versions = [];
  for (
    let template = view.getRecord("template", templateId);
    template;
    template = template.supersededVersion
  )
    versions.push(template);
  return [
    ...versions,
    ...view.listRecords("templateVersion").filter((record) => record.templateId === templateId),
  ];
}

/**
 * Without `templateVersion`, returns the latest version on this phone. `templateSaveOpId` takes
 * precedence, because the server may give an offline save another number than the phone did.
 */
export function findTemplateVersion(view, { templateId, templateVersion, templateSaveOpId }) {
  if (!templateVersion) return view.getRecord("template", templateId);
  const versions = listLocalVersions(view, templateId);
  return (
    (templateSaveOpId && versions.find(({ saveOpId }) => saveOpId === templateSaveOpId)) ||
    versions.find(({ version }) => version === templateVersion)
  );
}

/**
 * Returns the fields of a start op that fix the version which this phone holds, or null if it holds
 * none. `reference` is the inspection; a re-inspection already has its `templateVersion`.
 */
export function getStartVersionFields(view, reference) {
  const template = findTemplateVersion(view, reference);
  if (!template) return null;
  return {
    templateVersion: template.version,
    ...(template.isUnsent && { templateSaveOpId: template.saveOpId }),
  };
}

/**
 * Returns `{ template, error, refetch }` for `reference`, `{ templateId, templateVersion? }`, which
 * an inspection is. A version that is not on this phone is fetched and cached.
 */
export function useTemplateVersion(reference) {
  const workspace = useWorkspace();
  const { templateId, templateVersion, templateSaveOpId } = reference ?? {};
  const template = useWorkspaceValue(({ view }) =>
    findTemplateVersion(view, { templateId, templateVersion, templateSaveOpId }),
  );
  const { error, refetch } = useQuery({
    queryKey: [workspace.orgId, "templateVersion", templateId, templateVersion],
    queryFn: () => workspace.fetchTemplateVersion({ templateId, templateVersion }),
    enabled: Boolean(templateVersion) && !template,
  });
  return { template, error, refetch };
}
