import { createConnectionError, createErrorResponse, createTimeoutError } from "./transport.js";

/** What can happen to a request. Each `handle` receives the network and the held request. */
const REQUEST_OUTCOMES = [
  { name: "delivered", weight: 14, handle: (network, held) => network.deliver(held) },
  {
    name: "dropped request",
    weight: 2,
    handle: (network, held) => held.reject(createConnectionError()),
  },
  { name: "500", weight: 1, handle: (network, held) => held.resolve(createErrorResponse(500)) },
  { name: "503", weight: 1, handle: (network, held) => held.resolve(createErrorResponse(503)) },
  { name: "429", weight: 1, handle: (network, held) => held.resolve(createErrorResponse(429)) },
  {
    // The device gives up, and the request still arrives, possibly after its own retry.
    name: "late request",
    weight: 2,
    handle(network, held) {
      held.reject(createTimeoutError());
      network.requests.push(held);
    },
  },
];

const RESPONSE_OUTCOMES = [
  { name: "answered", weight: 4, handle: (network, held) => held.resolve(held.response) },
  {
    name: "lost response",
    weight: 1,
    handle: (network, held) => held.reject(createConnectionError()),
  },
];

/** Holds every request and response until the schedule decides its order and its outcome. */
export class SimulatedNetwork {
  requests = [];
  responses = [];

  /** `send` is the transport to the real server. */
  constructor(random, send) {
    this.random = random;
    this.send = send;
  }

  transport = (request) =>
    new Promise((resolve, reject) => this.requests.push({ request, resolve, reject }));

  async deliver(held) {
    await this.send(held.request).then(
      (response) => this.responses.push({ ...held, response }),
      held.reject,
    );
  }

  get isIdle() {
    return this.requests.length + this.responses.length === 0;
  }

  /** Decides one held request or response, and returns the name of its outcome. */
  async step() {
    const index = this.random.drawInteger(this.requests.length + this.responses.length);
    const isRequest = index < this.requests.length;
    const [held] = isRequest
      ? this.requests.splice(index, 1)
      : this.responses.splice(index - this.requests.length, 1);
    const { name, handle } = this.random.pickWeighted(
      isRequest ? REQUEST_OUTCOMES : RESPONSE_OUTCOMES,
    );
    await handle(this, held);
    return name;
  }

  /** Delivers every held request at once, so that the server's transactions contend. */
  async deliverInParallel() {
    await Promise.all(this.requests.splice(0).map((held) => this.deliver(held)));
  }

  async deliverInOrder() {
    for (const held of this.requests.splice(0)) await this.deliver(held);
  }

  answerAll() {
    for (const held of this.responses.splice(0)) held.resolve(held.response);
  }
}
