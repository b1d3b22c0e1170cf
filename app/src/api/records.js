/** The resource of `entity` is its name in the plural: /defects for "defect". */
export function fetchRecord(client, entity, id) {
  return client.get(`/${entity}s/${id}`);
}

/** Returns `{ items, nextCursor }`. */
export function fetchRecordPage(client, entity, params) {
  return client.get(`/${entity}s`, params);
}

/** @returns {Promise<import("./schema").components["schemas"]["Template"]>} */
export function fetchTemplateVersion(client, templateId, version) {
  return client.get(`/templates/${templateId}`, { version });
}
