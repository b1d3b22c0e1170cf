import { fetchRecord, fetchRecordPage } from "../api/records";
import { PersistentQueue } from "../database/PersistentQueue";
import { RecordCache } from "../database/RecordCache";
import { ScopedStorage } from "../database/ScopedStorage";
import { createOpEntries } from "./createOp";
import { MediaFiles } from "./MediaFiles";
import { UNSENT_STATE } from "./opStates";
import { RecordView } from "./RecordView";
import { SyncEngine } from "./SyncEngine";

const SYNC_STATE_KEY = "syncState";
/** Read at launch, because projections and most pages look them up. Others load on first use. */
const REFERENCE_ENTITIES = [
  "organisation",
  "membership",
  "project",
  "site",
  "template",
  "templateVersion",
];

/** One user's data for one organisation on this phone: the cache, the queues and their engine. */
export class Workspace {
  /** `cursor` and `lastSyncedAt`. Replaced on every change. */
  syncState = {};
  #listeners = new Set();
  #pendingWrites = new Set();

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
    this.cache = new RecordCache(this.storage, (references) => this.#handleChange(references));
    this.opQueue = new PersistentQueue(this.storage, "op", (ops) =>
      this.#handleChange(ops.map((op) => op.target)),
    );
    this.uploadQueue = new PersistentQueue(this.storage, "upload", () => this.notify());
    this.view = new RecordView(this);
    this.media = new MediaFiles(this, gateways.files);
    this.engine = new SyncEngine(this);
  }

  async open() {
    this.syncState = (await this.storage.read(SYNC_STATE_KEY)) ?? {};
    await Promise.all([
      this.opQueue.load(),
      this.uploadQueue.load(),
      ...REFERENCE_ENTITIES.map((entity) => this.cache.load(entity)),
    ]);
    return this;
  }

  subscribe = (listener) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  notify() {
    for (const listener of this.#listeners) listener();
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

  /** Resolves when no edit is still being written, so that nothing unsaved is sent. */
  async waitForWrites() {
    while (this.#pendingWrites.size > 0) await Promise.allSettled(this.#pendingWrites);
  }

  /**
   * Shows `edits` at once, queues them with `uploads` in one storage write, and returns their ops.
   * If the write fails they are withdrawn and it rejects. See createOpEntries for an edit's shape.
   * An upload is the result of media.saveFile, optionally with `ownerRef` or a `label`.
   */
  async saveEdits(edits, uploads = []) {
    const undoSteps = [];
    const storageEntries = [];
    const stageEntries = (queue, entries) => {
      undoSteps.unshift(queue.putInMemory(entries));
      storageEntries.push(...queue.toStorageEntries(entries));
    };
    if (uploads.length > 0) {
      stageEntries(
        this.uploadQueue,
        uploads.map((upload) => ({
          ...upload,
          ...UNSENT_STATE,
          sequence: this.uploadQueue.allocateSequence(),
        })),
      );
    }
    const ops = edits.map((edit) => {
      const entries = createOpEntries(edit, {
        id: this.createId(),
        sequence: this.opQueue.allocateSequence(),
        updatedAt: this.clock.now().toISOString(),
        pendingOps: this.opQueue.list(),
        getRecord: (entity, id) => this.view.getRecord(entity, id),
      });
      stageEntries(this.opQueue, entries);
      return entries[0];
    });

    const write = this.storage.writeAll(storageEntries);
    this.#pendingWrites.add(write);
    try {
      await write;
    } catch (error) {
      for (const undo of undoSteps) undo();
      throw error;
    } finally {
      this.#pendingWrites.delete(write);
    }
    this.engine.handleEdit();
    return ops;
  }

  /** Returns the new record's id. */
  async createRecord(entity, payload, uploads) {
    const recordId = this.createId();
    await this.saveEdits([{ entity, recordId, payload, isCreate: true }], uploads);
    return recordId;
  }

  /** Queues only the `values` that differ from the record as shown. */
  async updateRecord(entity, recordId, values, uploads) {
    const record = this.view.getRecord(entity, recordId);
    const changedEntries = Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value ?? null) !== JSON.stringify(record?.[field] ?? null),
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
      await this.cache.store(listRecords(response).map((data) => ({ entity, id: data.id, data })));
      return response;
    });
  }

  fetchRecord(entity, id) {
    return this.requestRecords(entity, (client) => fetchRecord(client, entity, id));
  }

  /** Caches one page of the list route, for records older than the feed's first pull. */
  fetchRecordPage(entity, params) {
    return this.requestRecords(
      entity,
      (client) => fetchRecordPage(client, entity, params),
      (page) => page.items,
    );
  }

  countUnsentWork() {
    return this.opQueue.list().length + this.uploadQueue.list().length;
  }

  /** Removes what was received from the server. The queues and their files stay. */
  clearCache() {
    return this.engine.runExclusively(async () => {
      await this.saveSyncState({ cursor: undefined, lastSyncedAt: undefined });
      await this.cache.remove(await this.cache.listReferences());
    });
  }
}
