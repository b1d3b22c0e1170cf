import { MAX_DOCUMENT_BYTES, MEGABYTE } from "@stringline/domain/limits";

export const DOCUMENT_KIND_LABELS = { plan: "Plan", certificate: "Certificate", other: "Other" };
export const DOCUMENT_KIND_ICONS = {
  plan: "map-outline",
  certificate: "ribbon-outline",
  other: "document-text-outline",
};

export const RENDERING_ERROR_MESSAGES = {
  password_protected: "This file is password-protected, so it can't be shown or pinned here.",
  damaged: "This file is damaged, so it can't be shown or pinned here.",
  too_complex:
    "This file is too detailed to be shown or pinned here. Try uploading fewer sheets at a time.",
  internal_error:
    "This file's pages couldn't be prepared. Upload it as a new version to try again.",
  unsupported: "Only PDF, JPEG, PNG, WebP and TIFF plans can be shown and pinned here.",
};

/** Rounds up, so that a file over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes) {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / 1024)} KB`
    : `${Math.ceil((10 * sizeBytes) / MEGABYTE) / 10} MB`;
}

/** Returns why a file of `sizeBytes` cannot be uploaded, or null. */
export function describeSizeProblem(sizeBytes) {
  if (sizeBytes === 0) return "This file is empty. Choose another.";
  return sizeBytes > MAX_DOCUMENT_BYTES
    ? `This file is ${formatFileSize(sizeBytes)}. Documents can be up to ${formatFileSize(MAX_DOCUMENT_BYTES)}.`
    : null;
}

/** "A101_Ground floor.pdf" gives "A101 Ground floor". */
export function suggestTitle(fileName) {
  return fileName
    .replace(/\.\w{1,5}$/, "")
    .replace(/_+/g, " ")
    .trim();
}
