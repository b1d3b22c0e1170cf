import { randomUUID } from "node:crypto";
import { createMediaUrl } from "@stringline/domain/ownerRef";

/** Stores the JPEG that `source` streams. Returns `{ url, media }`; pass `media` to createGeneratedMedia. */
export async function storeImage({ mediaStore, organisation }, source) {
  const { path, sha256, sizeBytes } = await mediaStore.writeTemporaryFile(source);
  const id = randomUUID();
  await mediaStore.commitFile(path, { orgId: organisation.id, id, sha256 });
  return {
    url: createMediaUrl(id),
    media: { id, sha256, sizeBytes, kind: "photo", contentType: "image/jpeg" },
  };
}
