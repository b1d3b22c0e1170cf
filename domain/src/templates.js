/** The fields that a version fixes. A save that carries any of them makes a new version. */
export const TEMPLATE_CONTENT_FIELDS = [
  "name",
  "inspectionType",
  "discipline",
  "selfCheck",
  "hasOutcome",
  "nccEdition",
  "setupFields",
  "sections",
];

export const TEMPLATE_DEFAULTS = {
  discipline: "building",
  selfCheck: false,
  hasOutcome: true,
  nccEdition: null,
  setupFields: [],
  archived: false,
};

export function hasTemplateContent(payload) {
  return TEMPLATE_CONTENT_FIELDS.some((field) => payload[field] !== undefined);
}

export function countTemplateItems({ sections }) {
  return sections.reduce((itemCount, section) => itemCount + section.items.length, 0);
}

export function summariseTemplateVersion(template) {
  const { version, name, savedAt = null, savedByUserId = null } = template;
  return { version, name, savedAt, savedByUserId, itemCount: countTemplateItems(template) };
}
