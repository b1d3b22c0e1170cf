import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@stringline/domain/limits";
import { isManager } from "@stringline/domain/permissions";
import { Device } from "./Device.js";
import { EDITS } from "./edits.js";
import { assertInvariants } from "./invariants.js";
import { createRandom } from "./random.js";
import { SimulatedNetwork } from "./SimulatedNetwork.js";
import { sendOverHttp } from "./transport.js";

const STEP_COUNT = 150;
const CLOCK_OFFSETS_MS = [0, 20_000, -20_000, 3 * HOUR_MS, DAY_MS, -730 * DAY_MS];
/** Longer than the skew that the server leaves uncorrected, so that the order of edits is decided. */
const EDIT_INTERVAL_MS = 2 * MINUTE_MS;
const TIMESTAMP_TOLERANCE_MS = 10;
const MAX_SETTLING_ROUNDS = 3;

const ACTIONS = [
  { weight: 8, run: (schedule, device) => schedule.makeEdit(device) },
  { weight: 3, run: (schedule, device) => void device.sync() },
  { weight: 1, run: (schedule, device) => void device.retry() },
  { weight: 14, run: (schedule) => schedule.stepNetwork() },
  { weight: 1, run: (schedule, device) => schedule.reconnect(device) },
  { weight: 1, run: (schedule, device) => schedule.planCrash(device) },
  { weight: 1, run: (schedule, device) => schedule.setClock(device) },
];

/** One seeded run of three devices. The seed decides every edit, fault and delivery order. */
export class Schedule {
  edits = [];
  /** The name of each edit and fault, in order. */
  events = [];

  /**
   * `world` is from createWorld. With `isRealTime` the server's clock cannot be moved, so the devices
   * have no skew, and held requests are also sent in parallel. `send` is the transport to the server.
   */
  constructor(seed, world, { send = sendOverHttp, isRealTime = false } = {}) {
    Object.assign(this, { seed, world, isRealTime });
    this.random = createRandom(seed);
    this.network = new SimulatedNetwork(this.random, send);
  }

  async openDevices() {
    const { inspector, manager, owner } = this.world.members;
    this.devices = [];
    for (const member of [inspector, manager, this.random.pick([inspector, owner])]) {
      const clockOffsetMs = this.isRealTime ? 0 : this.random.pick(CLOCK_OFFSETS_MS);
      const device = await Device.create(member, { clockOffsetMs });
      this.devices.push(Object.assign(device, { transport: this.network.transport }));
    }
  }

  async makeEdit(device) {
    const { world, random } = this;
    // The server would take time spent in transit for skew, so time passes only when nothing is.
    if (!this.isRealTime && this.network.requests.length === 0)
      world.server.clock.advance(EDIT_INTERVAL_MS);
    const index = this.edits.length;
    const token = `edit-${String(index).padStart(3, "0")}`;
    const options = EDITS.map(({ name, weight, plan }) => ({
      name,
      weight,
      planned: plan({ device, random, world, token }),
    }));
    const { name, planned } = random.pickWeighted(options.filter((option) => option.planned));
    const { save, ...facts } = planned;
    const edit = {
      ...facts,
      name,
      index,
      token,
      device,
      madeAtMs: world.server.clock.now().getTime(),
      isSaved: false,
    };
    this.edits.push(edit);
    this.events.push(name);
    try {
      await save();
      edit.isSaved = true;
    } catch (error) {
      if (device.isAlive) throw error;
    }
  }

  async stepNetwork() {
    if (this.isRealTime && this.network.requests.length > 2) await this.network.deliverInParallel();
    else if (!this.network.isIdle) this.events.push(await this.network.step());
  }

  /** A spell of good signal, without which few edits would be made in sight of another device's. */
  async reconnect(device) {
    device.retry();
    for (await yieldToEventLoop(); !this.network.isIdle; await yieldToEventLoop()) {
      await this.network.deliverInOrder();
      this.network.answerAll();
    }
  }

  planCrash(device) {
    device.keysUntilCrash = this.random.drawInteger(6);
  }

  /** A phone that is killed before its next edit or sync cannot know of the change, so this one syncs. */
  setClock(device) {
    if (this.isRealTime || !this.network.isIdle) return;
    this.events.push("clockChange");
    Object.assign(device, {
      clockOffsetMs: this.random.pick(CLOCK_OFFSETS_MS),
      keysUntilCrash: Infinity,
    });
    device.sync();
  }

  async #relaunchCrashedDevices() {
    for (const device of this.devices.filter(({ isAlive }) => !isAlive)) {
      this.events.push("crash");
      await device.launch();
      device.retry();
    }
  }

  async runSteps() {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await this.random.pickWeighted(ACTIONS).run(this, this.random.pick(this.devices));
      // Storage is in memory, so each engine now runs until it waits for the network.
      await yieldToEventLoop();
      await this.#relaunchCrashedDevices();
      await yieldToEventLoop();
    }
    await this.#endFaults();
  }

  async #endFaults() {
    for (const device of this.devices)
      Object.assign(device, { transport: this.network.send, keysUntilCrash: Infinity });
    await this.network.deliverInOrder();
    this.network.answerAll();
  }

  /**
   * The one rejection that is correct here: a manager assigned the inspection to themselves offline
   * and completed it, but the assignment lost a conflict. They discard it, as Sync status offers.
   */
  async #discardRefusedCompletions({ workspace, member }) {
    const isRefusedCompletion = ({ flag, payload }) =>
      flag?.error.code === "forbidden" && payload.status === "completed";
    const items = workspace.unsentWork
      .getSummary()
      .items.filter(({ ops }) => ops.some(isRefusedCompletion));
    if (items.length > 0 && isManager(member.membership))
      await workspace.unsentWork.discardFlagged(items);
  }

  /** Lets each device send its work and then pull the others'. */
  async settle() {
    const hasUnsentWork = () =>
      this.devices.some((device) => device.listUnsentEntries().length > 0);
    for (let round = 0; round < MAX_SETTLING_ROUNDS && hasUnsentWork(); round += 1) {
      for (const device of this.devices) {
        await device.retry();
        await this.#discardRefusedCompletions(device);
      }
    }
    for (const device of this.devices) await device.sync();
  }

  /** Returns the final records. A failure names the seed. */
  async verify() {
    try {
      return await assertInvariants({
        devices: this.devices,
        edits: this.edits,
        toleranceMs: this.isRealTime ? TIMESTAMP_TOLERANCE_MS : MINUTE_MS,
      });
    } catch (error) {
      error.message = `seed ${this.seed}: ${error.message}`;
      throw error;
    }
  }
}
