import { createDefectOwnerRef, createEvidenceOwnerRef } from "@stringline/domain/ownerRef";

export function listFoundPhotos(defect) {
  return defect.photos.filter(({ ownerRef }) => ownerRef === createDefectOwnerRef(defect.id));
}

export function listEvidencePhotos(defect) {
  return defect.photos.filter(({ ownerRef }) => ownerRef === createEvidenceOwnerRef(defect.id));
}
