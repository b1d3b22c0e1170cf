import { pickProperties } from "@stringline/domain/collections";
import { MAX_SPREADSHEET_BYTES, MEGABYTE } from "@stringline/domain/limits";
import { hasPermission } from "@stringline/domain/permissions";
import { createTemplateSchema } from "@stringline/domain/schemas/template";
import { summariseTemplateVersion, TEMPLATE_CONTENT_FIELDS } from "@stringline/domain/templates";
import { useMutation, useQuery } from "@tanstack/react-query";
import { z } from "zod";
import { fetchTemplateVersions, importTemplateFile } from "../api/templates";
import { useGateways } from "../context/GatewayContext";
import { useWorkspace } from "../context/WorkspaceContext";
import { AppError, guardStorageWrite } from "../utils/Errors/AppError";
import { describeError } from "../utils/Errors/describeError";
import { useAction } from "./useAction";
import { useIsReadOnly, useMembership } from "./useMembership";
import { useCachedRecord } from "./useRecords";
import { listLocalVersions } from "./useTemplateVersion";

const templateSchema = createTemplateSchema(z);

const IMPORT_MESSAGES = {
  offline: "Importing needs a connection. Try again when you have signal.",
  too_large: `This file is too large. A spreadsheet can be up to ${MAX_SPREADSHEET_BYTES / MEGABYTE} MB.`,
};

export function useCanEditTemplates() {
  const isReadOnly = useIsReadOnly();
  return hasPermission(useMembership(), "editTemplates") && !isReadOnly;
}

/**
 * Queues `content` as the version after `baseVersion` of `templateId`, or as version 1 of a new
 * template. Returns the template as saved.
 */
export async function saveTemplate(workspace, content, { templateId, baseVersion } = {}) {
  const payload = templateSchema.parse(pickProperties(content, TEMPLATE_CONTENT_FIELDS));
  const recordId = templateId ?? workspace.createId();
  await workspace.saveEdits([
    { entity: "template", recordId, payload, baseVersion, isCreate: !templateId },
  ]);
  return workspace.view.getRecord("template", recordId);
}

/** Returns `{ versions, error, refetch }`: this phone's versions merged with the server's. */
export function useVersionHistory(templateId) {
  const { client, orgId, view } = useWorkspace();
  const current = useCachedRecord("template", templateId);
  const localVersions = listLocalVersions(view, templateId).map(summariseTemplateVersion);
  const { data, error, refetch } = useQuery({
    queryKey: [orgId, "templateVersions", templateId, current?.version],
    queryFn: () => fetchTemplateVersions(client, templateId),
    enabled: localVersions.length < current?.version,
  });
  const summariesByVersion = new Map(
    [...(data ?? []), ...localVersions].map((summary) => [summary.version, summary]),
  );
  const versions = [...summariesByVersion.values()].sort(
    (left, right) => right.version - left.version,
  );
  return { versions, error, refetch };
}

/**
 * Returns `{ chooseFile, checklist, isReading, errorMessage }`. `checklist` is `{ fileName, sections,
 * warnings }` for the last file read.
 */
export function useChecklistImport() {
  const { client, media } = useWorkspace();
  const { documentPicker, files } = useGateways();
  const { mutate, data, isPending, error } = useMutation({
    async mutationFn({ uri, fileName, sizeBytes }) {
      if (sizeBytes > MAX_SPREADSHEET_BYTES) {
        throw new AppError(
          "too_large",
          `file size ${sizeBytes} exceeds MAX_SPREADSHEET_BYTES ${MAX_SPREADSHEET_BYTES}`,
        );
      }
      const path = `${media.directory}/template-import`;
      await guardStorageWrite(() => files.importFile(uri, path));
      const checklist = await importTemplateFile(client, files, path).finally(() =>
        files.deleteFile(path),
      );
      return { ...checklist, fileName };
    },
  });
  // No type filter: Android providers report CSV files under many MIME types.
  const [chooseFile] = useAction(async () => {
    const file = await documentPicker.pickDocument();
    if (file) mutate(file);
  });
  const errorMessage =
    error && (error.details?.explanation ?? describeError(error, IMPORT_MESSAGES));
  return { chooseFile, checklist: data, isReading: isPending, errorMessage };
}
