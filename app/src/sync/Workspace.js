import { fetchRecord, fetchRecordPage, fetchTemplateVersion } from "../api/records";
import { PendingWrites } from "../database/PendingWrites";
import { PersistentQueue } from "../database/PersistentQueue";
import { getRecordKey, RecordCache } from "../database/RecordCache";
import { ScopedStorage } from "../database/ScopedStorage";
import { MediaFiles } from "./MediaFiles";
import { RecordView } from "./RecordView";
import { stageEdits } from "./stageEdits";
import { SyncEngine } from "./SyncEngine";
import { UnsentWork } from "./UnsentWork";

const SYNC_STATE_KEY = "syncState";
export const LOCAL_REMINDERS_KEY = "localReminders";
/** Read for the organisation on screen, because projections and the first page need them. */
const LAUNCH_ENTITIES = [
  "organisation",
  "membership",
  "project",
  "site",
  "template",
  "templateVersion",
  "inspection",
];

/** One user's data for one organisation on this phone: the cache, the queues and their engine. */
export class Workspace {
  /** `cursor`, `lastSyncedAt` and `prunedAtMs`. Replaced on every change. */
  syncState = {};
  /** The keys of the records that pages have fetched since launch, which are not pruned. */
  fetchedKeys = new Set();
  #listeners = new Set();
  #isStaging = false;

  constructor({ user, orgId, deviceId, client, gateways }) {
    Object.assign(this, {
      user,
      orgId,
      deviceId,
      client,
      clock: gateways.clock,
      createId: gateways.createId,
    });
    this.storage = new ScopedStorage(gateways.storage, user.id, orgId);
    this.pendingWrites = new PendingWrites();
    this.cache = new RecordCache(this.storage, (references) => this.#handleChange(references));
    this.opQueue = new PersistentQueue(this, "op", (ops) =>
      this.#handleChange(ops.map((op) => op.target)),
    );
    this.uploadQueue = new PersistentQueue(this, "upload", () => this.notify());
    this.unsentWork = new UnsentWork(this);
    this.view = new RecordView(this);
    this.media = new MediaFiles(this, gateways.files);
    this.engine = new SyncEngine(this);
  }

  /** Enough to send unsent work and to count it. */
  async loadQueues() {
    const [syncState] = await Promise.all([
      this.storage.read(SYNC_STATE_KEY),
      this.opQueue.load(),
      this.uploadQueue.load(),
    ]);
    this.syncState = syncState ?? {};
  }

  /** Needed before a page shows this workspace. */
  loadLaunchRecords() {
    return Promise.all(LAUNCH_ENTITIES.map((entity) => this.cache.load(entity)));
  }

  async open() {
    await Promise.all([this.loadQueues(), this.loadLaunchRecords()]);
    return this;
  }

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  notify() {
    if (!this.#isStaging) for (const listener of this.#listeners) listener();
  }

  #handleChange(references) {
    this.view.invalidate(references);
    this.notify();
  }

  async saveSyncState(changes) {
    await this.storage.write(SYNC_STATE_KEY, { ...this.syncState, ...changes });
    this.syncState = { ...this.syncState, ...changes };
    this.notify();
  }

  /** Listeners hear of all the edits at once. */
  #stageEdits(edits, uploads) {
    this.#isStaging = true;
    try {
      return stageEdits(this, edits, uploads);
    } finally {
      this.#isStaging = false;
      this.notify();
    }
  }

  /**
   * Shows `edits` at once, queues them with `uploads` in one storage write, and returns their ops.
   * If the write fails they are withdrawn and it rejects. See createOpEntries for an edit's shape.
   * An upload is the result of media.saveFile, optionally with `ownerRef` or a `label`.
   */
  async saveEdits(edits, uploads = []) {
    this.engine.recordClockAdjustment();
    const { ops, storageEntries, undo } = this.#stageEdits(edits, uploads);
    await this.pendingWrites.track(this.storage.writeAll(storageEntries), undo);
    this.engine.handleEdit();
    return ops;
  }

  /** Returns the new record's id. */
  async createRecord(entity, payload, uploads) {
    const recordId = this.createId();
    await this.saveEdits([{ entity, recordId, payload, isCreate: true }], uploads);
    return recordId;
  }

  /** Queues only the `values` that differ from the record as shown. Null clears; undefined is skipped. */
  async updateRecord(entity, recordId, values, uploads) {
    const record = this.view.getRecord(entity, recordId);
    const changedEntries = Object.entries(values).filter(
      ([field, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(record?.[field] ?? null),
    );
    if (changedEntries.length > 0)
      await this.saveEdits(
        [{ entity, recordId, payload: Object.fromEntries(changedEntries) }],
        uploads,
      );
  }

  async deleteRecord(entity, recordId) {
    await this.saveEdits([{ entity, recordId, op: "delete" }]);
  }

  /** Runs `request(client)` in turn with the sync, and caches the `entity` records that it returns. */
  requestRecords(entity, request, listRecords = (record) => [record]) {
    return this.engine.runExclusively(async () => {
      const response = await request(this.client);
      const entries = listRecords(response).map((data) => ({ entity, id: data.id, data }));
      for (const entry of entries) this.fetchedKeys.add(getRecordKey(entry));
      if (!this.engine.isStopped) await this.cache.store(entries);
      return response;
    });
  }

  fetchRecord(entity, id) {
    return this.requestRecords(entity, (client) => fetchRecord(client, entity, id));
  }

  fetchTemplateVersion({ templateId, templateVersion }) {
    return this.requestRecords(
      "templateVersion",
      (client) => fetchTemplateVersion(client, templateId, templateVersion),
      (template) => [{ ...template, id: `${templateId}.${template.version}`, templateId }],
    );
  }

  /** Caches one page of the list route, for records older than the feed's first pull. */
  fetchRecordPage(entity, params) {
    return this.requestRecords(
      entity,
      (client) => fetchRecordPage(client, entity, params),
      (page) => page.items,
    );
  }

  /** Counts the items of UnsentWork, so a photo with its file is one. */
  countUnsentWork() {
    return this.unsentWork.getSummary().items.length;
  }

  /** Deletes both queues and their files, for a member who can no longer send them. */
  async discardUnsentWork() {
    const urls = this.media.listQueuedUrls();
    await this.opQueue.remove(this.opQueue.list());
    await this.uploadQueue.remove(this.uploadQueue.list());
    for (const url of urls) await this.media.deleteFile(url);
  }

  /** Removes the records and files that the server has. The queues and their files stay. */
  clearCache() {
    return this.engine.runExclusively(async () => {
      await this.saveSyncState({ cursor: undefined, lastSyncedAt: undefined });
      await this.cache.remove(await this.cache.listReferences());
      await this.storage.remove([LOCAL_REMINDERS_KEY]);
      await this.media.evictFiles({ maxBytes: 0 });
    });
  }
}
