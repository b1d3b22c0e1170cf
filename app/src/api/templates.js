import { uploadFile } from "./transfers";

/** Returns `{ version, name, itemCount, savedAt, savedByUserId }` for each version. */
export async function fetchTemplateVersions(client, templateId) {
  return (await client.get(`/templates/${templateId}/versions`)).items;
}

/** Returns `{ sections, warnings }` for the spreadsheet at the local `path`. */
export function importTemplateFile(client, files, path) {
  return uploadFile(client, files, { route: "/templates/import", path, fields: {} });
}

export function getTemplateExportRoute({ templateId, version, format }) {
  return `/templates/${templateId}/export?format=${format}&version=${version}`;
}
