import { glob, rm, stat } from "node:fs/promises";
import { basename, join } from "node:path";
import { DAY_MS } from "@stringline/domain/limits";
import { runWriteBatch } from "../records/runWriteBatch.js";

/** Long enough for a phone to send the record of a file that it uploaded first. */
const RETENTION_MS = 90 * DAY_MS;
const TEMPORARY_FILE_RETENTION_MS = DAY_MS;

/** A reference counts while its record exists, or was deleted after :cutoff. */
function createLiveReferenceCondition({ name, tableName }) {
  const isParentDeleted =
    "EXISTS (SELECT FROM defects WHERE defects.org_id = owner.org_id AND defects.id = owner.parent_id AND defects.deleted AND defects.updated_at < :cutoff)";
  return `reference.entity = '${name}' AND EXISTS (
    SELECT FROM ${tableName} owner
    WHERE owner.${name === "organisation" ? "id" : "org_id"} = media.org_id AND owner.id = reference.id
      AND (NOT owner.deleted OR owner.updated_at >= :cutoff) ${name === "attachment" ? `AND NOT ${isParentDeleted}` : ""}
  )`;
}

function deleteUnreferencedRows(batch, cutoff) {
  const recordTables = batch.manager.dataSource.entityMetadatas.filter((metadata) =>
    metadata.findColumnWithPropertyName("deleted"),
  );
  const isLive = recordTables
    .map((metadata) => `(${createLiveReferenceCondition(metadata)})`)
    .join(" OR ");
  return batch.manager
    .createQueryBuilder()
    .delete()
    .from("media")
    .where("org_id = :orgId AND updated_at < :cutoff", { orgId: batch.orgId, cutoff })
    .andWhere(
      `NOT EXISTS (SELECT FROM jsonb_to_recordset(referenced_by) AS reference(entity text, id uuid) WHERE ${isLive})`,
    )
    .execute();
}

async function removeOldPaths(pattern, cwd, cutoff, isKept = () => false) {
  for await (const relativePath of glob(pattern, { cwd })) {
    const path = join(cwd, relativePath);
    if (isKept(path)) continue;
    const stats = await stat(path, { throwIfNoEntry: false });
    if (stats?.mtime < cutoff) await rm(path, { recursive: true, force: true });
  }
}

async function removeFilesWithoutRow({ dataSource, mediaStore }, orgId, cutoff) {
  const rows = await dataSource.manager.find("media", {
    select: { id: true, sha256: true },
    where: { orgId },
  });
  const keptNames = new Set(rows.map((media) => basename(mediaStore.getPath({ ...media, orgId }))));
  // A derivative is named after its original, with an extension.
  await removeOldPaths(`${orgId}/*/*`, mediaStore.rootDirectory, cutoff, (path) =>
    keptNames.has(basename(path).split(".")[0]),
  );
}

/** Only the directories of organisations in the database are read, so a wrong database removes nothing. */
export async function removeUnreferencedMedia(dependencies) {
  const { dataSource, mediaStore, clock } = dependencies;
  const nowMs = clock.now().getTime();
  const cutoff = new Date(nowMs - RETENTION_MS);
  for (const organisation of await dataSource.manager.find("organisation")) {
    await runWriteBatch(
      { ...dependencies, organisation },
      (batch) => deleteUnreferencedRows(batch, cutoff),
      { allowLapsed: true },
    );
    await removeFilesWithoutRow(dependencies, organisation.id, cutoff);
  }
  await removeOldPaths(
    "*",
    mediaStore.temporaryDirectory,
    new Date(nowMs - TEMPORARY_FILE_RETENTION_MS),
  );
}
