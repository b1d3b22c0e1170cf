import { groupBy } from "@stringline/domain/collections";
import { getMediaId } from "@stringline/domain/ownerRef";
import { assertAllowed, createNotFoundError } from "../../errors.js";
import { listVisibleRecords } from "../records/readRecords.js";

const readableIdsByBatch = new WeakMap();

/** A file is readable by its owner, and by a member who may see a record that references it. */
export async function canReadMedia(recordSet, media) {
  if (media.createdByUserId === recordSet.membership.userId) return true;
  for (const [entity, references] of groupBy(media.referencedBy, (reference) => reference.entity)) {
    const records = await listVisibleRecords(
      recordSet,
      entity,
      references.map(({ id }) => id),
    );
    if (records.length > 0) return true;
  }
  return false;
}

/** Loads what referenceMedia needs for `urls`, skipping empty values. */
export async function loadMedia(batch, urls) {
  if (!readableIdsByBatch.has(batch)) readableIdsByBatch.set(batch, new Set());
  for (const media of await batch.load("media", urls.filter(Boolean).map(getMediaId))) {
    if (await canReadMedia(batch, media)) readableIdsByBatch.get(batch).add(media.id);
  }
}

/** Lets the readers of `reference`, `{ entity, id }`, read the file at `url`, if one is given. */
export function referenceMedia(batch, url, reference) {
  if (!url) return;
  const mediaId = getMediaId(url);
  const media = batch.get("media", mediaId);
  if (!media) {
    batch.create("media", { id: mediaId, referencedBy: [reference] });
    return;
  }
  if (media.createdByUserId !== batch.userId && !readableIdsByBatch.get(batch).has(mediaId))
    throw createNotFoundError("media", mediaId);
  if (
    media.referencedBy.some(({ entity, id }) => entity === reference.entity && id === reference.id)
  )
    return;
  batch.update("media", mediaId, { referencedBy: [...media.referencedBy, reference] });
}

/** As referenceMedia, for a signature: the file must belong to the sender. */
export function referenceOwnMedia(batch, url, reference) {
  referenceMedia(batch, url, reference);
  assertAllowed(
    batch.get("media", getMediaId(url)).createdByUserId === batch.userId,
    `use ${url} as a signature`,
  );
}

/** From the changes of a "media" listener: ids of the `entity` records whose file just arrived. */
export function listUploadedReferenceIds(changes, entity) {
  return changes
    .filter(({ before, after }) => after.sha256 && !before?.sha256)
    .flatMap(({ after }) => after.referencedBy)
    .filter((reference) => reference.entity === entity)
    .map(({ id }) => id);
}
