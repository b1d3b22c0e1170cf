import { MEGABYTE } from "./limits.js";

/** A phone stores a version as one value, and Android cannot read a value of 2 MB. */
export const MAX_SECTIONS_BYTES = Math.floor(1.8 * MEGABYTE);

export const TOO_MUCH_TEXT_MESSAGE =
  "This checklist has more than 1.8 MB of text. Shorten its guidance, or split it in two.";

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

export function exceedsSizeLimit(sections) {
  return new TextEncoder().encode(JSON.stringify(sections)).length > MAX_SECTIONS_BYTES;
}
