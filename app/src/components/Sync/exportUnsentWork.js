import { getMediaId } from "@stringline/domain/ownerRef";
import { strToU8 } from "fflate";
import { ZipFile } from "../../database/ZipFile";
import { listOpMediaUrls } from "../../sync/UnsentWork";
import { getCalendarDate } from "../../utils/Date/dates";
import { guardStorageWrite } from "../../utils/Errors/AppError";
import { findChecklistEntry } from "./describeSubject";
import { describeItems, mergeItemPayloads } from "./describeUnsentWork";
import { describeValues } from "./describeValues";

/** Each export replaces the last. */
const EXPORT_PATH = "exports/unsent-work.zip";
/** Stored media has no extension, so it comes from the file's first bytes, read as Latin-1. */
const EXTENSIONS = [
  [/^\xff\xd8/, ".jpg"],
  [/^\x89PNG/, ".png"],
  [/^%PDF/, ".pdf"],
  [/^[^]{4}ftyp/, ".m4a"],
  [/^\x1a\x45\xdf\xa3/, ".webm"],
];

function getExtension(bytes) {
  const signature = String.fromCharCode(...bytes.subarray(0, 8));
  return EXTENSIONS.find(([pattern]) => pattern.test(signature))?.[1] ?? "";
}

function formatItem(view, item, fileNamesByUrl) {
  const { title, subject, target, itemIdentity } = describeItems(view, [item]);
  const entry = itemIdentity?.itemId && findChecklistEntry(view, target.id, itemIdentity);
  const urls = new Set([
    ...item.ops.flatMap(listOpMediaUrls),
    ...item.uploads.map(({ url }) => url),
  ]);
  return [
    [title, subject].filter(Boolean).join(": "),
    ...(itemIdentity?.itemId ? [`Item: ${entry ? entry.item.text : itemIdentity.itemId}`] : []),
    ...describeValues(view, mergeItemPayloads(item))
      .filter(({ text }) => text)
      .map(({ label, text }) => `${label}: ${text}`),
    ...[...urls]
      .filter((url) => fileNamesByUrl.has(url))
      .map((url) => `File: ${fileNamesByUrl.get(url)}`),
  ].join("\n  ");
}

async function writeArchive({ media, unsentWork, view, user, orgId, deviceId, clock }) {
  const { items, ops, uploads } = unsentWork.getSummary();
  const zip = new ZipFile(media.files, EXPORT_PATH);
  const fileNamesByUrl = new Map();
  for (const url of media.listQueuedUrls()) {
    const path = media.getPath(url);
    if (!(await media.files.getUri(path))) continue;
    const bytes = await media.files.readFile(path);
    fileNamesByUrl.set(url, `files/${getMediaId(url)}${getExtension(bytes)}`);
    await zip.addEntry(fileNamesByUrl.get(url), bytes);
  }
  const summary = [
    `Unsent work of ${user.name}`,
    ...items.map((item) => formatItem(view, item, fileNamesByUrl)),
  ].join("\n\n");
  await zip.addEntry("summary.txt", strToU8(`${summary}\n`));
  const changes = {
    userId: user.id,
    orgId,
    deviceId,
    exportedAt: clock.now().toISOString(),
    ops,
    uploads,
  };
  await zip.addEntry("changes.json", strToU8(JSON.stringify(changes, null, 2)));
  await zip.close();
}

/**
 * Shares a ZIP of the queues of `workspace`: summary.txt to read, changes.json with every op, and
 * their files. It needs no network, no cached records and no running engine.
 */
export async function exportUnsentWork(workspace, sharing) {
  await Promise.all(["inspection", "defect"].map((entity) => workspace.cache.load(entity)));
  await guardStorageWrite(() => writeArchive(workspace));
  const fileName = `Stringline unsent work ${getCalendarDate(workspace.clock.now())}.zip`;
  await sharing.shareFile(EXPORT_PATH, { fileName, mimeType: "application/zip" });
}
