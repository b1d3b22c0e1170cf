import { useQuery } from "@tanstack/react-query";
import { fetchTemplateVersion } from "../api/records";
import { useWorkspace, useWorkspaceValue } from "../context/WorkspaceContext";

/** Without `templateVersion`, returns the latest version on this phone. */
export function findTemplateVersion(view, { templateId, templateVersion }) {
  const template = view.getRecord("template", templateId);
  if (!templateVersion || template?.version === templateVersion) return template;
  return view
    .listRecords("templateVersion")
    .find((record) => record.templateId === templateId && record.version === templateVersion);
}

/**
 * Returns `{ template, error, refetch }` for `reference`, `{ templateId, templateVersion? }`, which
 * an inspection is. A version that is not on this phone is fetched and cached.
 */
export function useTemplateVersion(reference) {
  const workspace = useWorkspace();
  const { templateId, templateVersion } = reference ?? {};
  const template = useWorkspaceValue(({ view }) =>
    findTemplateVersion(view, { templateId, templateVersion }),
  );
  const { error, refetch } = useQuery({
    queryKey: [workspace.orgId, "templateVersion", templateId, templateVersion],
    queryFn: () =>
      workspace.requestRecords(
        "templateVersion",
        (client) => fetchTemplateVersion(client, templateId, templateVersion),
        (fetched) => [{ ...fetched, id: `${templateId}.${templateVersion}`, templateId }],
      ),
    enabled: Boolean(templateVersion) && !template,
  });
  return { template, error, refetch };
}
