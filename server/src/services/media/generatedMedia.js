/**
 * Stages the row of a file that the server made. It has no owner, so only the readers of
 * `reference`, `{ entity, id }`, may read it.
 */
export function createGeneratedMedia(batch, media, reference) {
  batch.create("media", { ...media, createdByUserId: null, referencedBy: [reference] });
}
