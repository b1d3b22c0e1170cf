import { EventEmitter } from "node:events";
import express from "express";

const POLL_TIMEOUT_MS = 25_000;

/**
 * Stands in for a push service. `sentMessages` records each `{ pushToken, message }`; the app's fake
 * gateway collects its own by long polling GET /dev/push/{pushToken}.
 */
export default function createPushFake() {
  const sentMessages = [];
  const undeliveredByToken = new Map();
  const arrivals = new EventEmitter();

  const router = express.Router().get("/dev/push/:pushToken", (request, response) => {
    const { pushToken } = request.params;
    function stopWaiting() {
      clearTimeout(timer);
      arrivals.off(`message:${pushToken}`, deliverMessages);
    }
    function deliverMessages() {
      stopWaiting();
      response.set("Cache-Control", "no-store").json(undeliveredByToken.get(pushToken) ?? []);
      undeliveredByToken.delete(pushToken);
    }
    const timer = setTimeout(
      deliverMessages,
      undeliveredByToken.has(pushToken) ? 0 : POLL_TIMEOUT_MS,
    );
    arrivals.on(`message:${pushToken}`, deliverMessages);
    response.on("close", stopWaiting);
  });

  const pushSender = {
    async send(pushToken, message) {
      sentMessages.push({ pushToken, message });
      undeliveredByToken.set(pushToken, [...(undeliveredByToken.get(pushToken) ?? []), message]);
      arrivals.emit(`message:${pushToken}`);
    },
  };
  return { name: "push", dependencies: { pushSender }, router, sentMessages };
}
