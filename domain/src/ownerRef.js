const UUID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";

export const OWNER_REF_PATTERN = new RegExp(
  `^(?:item:${UUID}:[\\w.-]{1,64}(?::${UUID})?|(?:defect|evidence):${UUID})$`,
);
export const MEDIA_URL_PATTERN = new RegExp(`^/media/${UUID}$`);

/** Returns `ownerRef` with its record ids in lower case. An item id is case-sensitive. */
export function normaliseOwnerRef(ownerRef) {
  return ownerRef
    .split(":")
    .map((part, index) => (index === 2 ? part : part.toLowerCase()))
    .join(":");
}

export function createItemOwnerRef(inspectionId, { itemId, instanceId }) {
  return ["item", inspectionId, itemId, instanceId].filter(Boolean).join(":");
}

export function createDefectOwnerRef(defectId) {
  return `defect:${defectId}`;
}

export function createEvidenceOwnerRef(defectId) {
  return `evidence:${defectId}`;
}

/** `ownerType` is "item", "defect" or "evidence". */
export function parseOwnerRef(ownerRef) {
  const [ownerType, parentId, itemId = null, instanceId = null] = ownerRef.split(":");
  return {
    ownerType,
    parentEntity: ownerType === "item" ? "inspection" : "defect",
    parentId,
    itemId,
    instanceId,
  };
}

export function createMediaUrl(mediaId) {
  return `/media/${mediaId}`;
}

export function getMediaId(mediaUrl) {
  return mediaUrl.slice("/media/".length);
}
