import { randomUUID } from "node:crypto";
import { createApiClient } from "../../../app/src/api/client.js";
import { Workspace } from "../../../app/src/sync/Workspace.js";
import { createMemoryFiles, createMemoryStorage } from "../../../app/test/memoryGateways.js";
import {
  createAdapter,
  createConnectionError,
  createTransfers,
  sendOverHttp,
} from "./transport.js";

/** A phone that runs the app's real Workspace on memory storage. Its engine has no timers. */
export class Device {
  storage = createMemoryStorage();
  files = createMemoryFiles();
  deviceId = randomUUID();
  transport = sendOverHttp;
  clockOffsetMs = 0;
  /** The process is killed before it has written this many more storage keys. */
  keysUntilCrash = Infinity;
  #process = { isAlive: false };

  /** `member` is an ApiClient. Returns a launched device that has pulled once. */
  static async create(member, settings) {
    const device = Object.assign(new Device(), settings);
    await device.launch(member);
    await device.sync();
    return device;
  }

  get isAlive() {
    return this.#process.isAlive;
  }

  /** A write of several keys can stop between any two, as AsyncStorage's can on iOS. */
  #createStorage(appProcess) {
    const writeKeys = (write) => async (entries) => {
      if (!appProcess.isAlive) throw new Error("process has been killed");
      const writtenEntries = entries.slice(0, this.keysUntilCrash);
      this.keysUntilCrash -= writtenEntries.length;
      const hasCrashed = writtenEntries.length < entries.length;
      if (hasCrashed) appProcess.isAlive = false;
      await write(writtenEntries);
      if (hasCrashed) throw new Error("process has been killed");
    };
    return {
      ...this.storage,
      setEntries: writeKeys(this.storage.setEntries),
      removeKeys: writeKeys(this.storage.removeKeys),
    };
  }

  /** Kills the running process, if any, and opens a new Workspace on the same storage. */
  async launch(member = this.member) {
    this.#process.isAlive = false;
    const appProcess = { isAlive: true };
    this.#process = appProcess;
    this.member = member;
    this.keysUntilCrash = Infinity;
    const transport = (request) =>
      appProcess.isAlive ? this.transport(request) : Promise.reject(createConnectionError());
    const { server, token, orgId, user } = member;
    this.workspace = await new Workspace({
      user,
      orgId,
      deviceId: this.deviceId,
      client: createApiClient({
        baseUrl: server.url,
        token,
        orgId,
        adapter: createAdapter(transport),
      }),
      gateways: {
        storage: this.#createStorage(appProcess),
        files: { ...this.files, ...createTransfers(this.files, transport) },
        clock: {
          now: () => new Date(server.clock.now().getTime() + this.clockOffsetMs),
          getAdjustmentMs: () => this.clockOffsetMs,
        },
        createId: randomUUID,
      },
    }).open();
    await Promise.all(
      ["inspection", "defect", "conflict"].map((entity) => this.workspace.cache.load(entity)),
    );
  }

  sync() {
    return this.workspace.engine.sync();
  }

  /** What the app does at launch and on reconnection. */
  retry() {
    return this.workspace.engine.retry();
  }

  getRecord(entity, id) {
    return this.workspace.view.getRecord(entity, id);
  }

  listRecords(entity) {
    return this.workspace.view.listRecords(entity);
  }

  listUnsentEntries() {
    return [...this.workspace.opQueue.list(), ...this.workspace.uploadQueue.list()];
  }

  async saveEdit(entity, recordId, payload, options) {
    return (await this.workspace.saveEdits([{ entity, recordId, payload, ...options }]))[0];
  }

  startInspection(inspectionId, templateVersion = 1) {
    const startedAt = this.workspace.clock.now().toISOString();
    return this.saveEdit("inspection", inspectionId, {
      status: "in_progress",
      templateVersion,
      startedAt,
    });
  }

  saveResult(inspectionId, itemId, values) {
    const shownResult = this.getRecord("inspection", inspectionId).results.find(
      (result) => result.itemId === itemId,
    );
    return this.saveEdit(
      "itemResult",
      inspectionId,
      { itemId, result: "pass", note: "", ...values },
      { baseVersion: shownResult?.version ?? 0 },
    );
  }

  completeInspection(inspectionId) {
    return this.saveEdit("inspection", inspectionId, {
      status: "completed",
      completedAt: this.workspace.clock.now().toISOString(),
    });
  }

  createDefect(values) {
    return this.workspace.createRecord("defect", {
      title: "Tie-down straps missing",
      severity: "high",
      priority: "P1",
      trade: "Carpenter",
      ...values,
    });
  }

  /** Returns the photo's media URL. */
  async addPhoto(ownerRef, bytes, values) {
    const upload = await this.workspace.media.saveFile({ bytes }, "photo");
    const takenAt = this.workspace.clock.now().toISOString();
    await this.workspace.createRecord(
      "photo",
      { ownerRef, originalUrl: upload.url, takenAt, ...values },
      [{ ...upload, ownerRef }],
    );
    return upload.url;
  }
}
