import { randomUUID } from "node:crypto";
import { DAY_MS } from "@stringline/domain/limits";
import express from "express";

const PERIOD_MS = 30 * DAY_MS;

/** An app store that charges nothing: dev/fakes/fakeBilling.js buys from it, and the server verifies. */
export default function createBillingFake({ clock }) {
  const purchasesByToken = new Map();
  const getPeriodEnd = () => new Date(clock.now().getTime() + PERIOD_MS).toISOString();

  const fake = {
    name: "billing",
    isAvailable: true,
    /** Returns the purchase token. */
    createPurchase({ productId, orgId, subscriptionId = randomUUID() }) {
      const purchaseToken = randomUUID();
      purchasesByToken.set(purchaseToken, {
        subscriptionId,
        productId,
        orgId,
        expiresAt: getPeriodEnd(),
      });
      return purchaseToken;
    },
    renewPurchase(purchaseToken) {
      purchasesByToken.get(purchaseToken).expiresAt = getPeriodEnd();
    },
    dependencies: {
      purchaseVerifier: {
        async verifyPurchase(purchaseToken) {
          if (!fake.isAvailable) throw new Error("simulated store outage");
          return purchasesByToken.get(purchaseToken) ?? null;
        },
      },
    },
    router: express
      .Router()
      .post("/dev/store/purchases", express.json(), (request, response) =>
        response.json({ purchaseToken: fake.createPurchase(request.body) }),
      )
      .get("/dev/store/purchases", (request, response) =>
        response.json(
          [...purchasesByToken]
            .filter(([, { orgId }]) => orgId === request.query.orgId)
            .map(([purchaseToken]) => ({ purchaseToken }))
            .reverse(),
        ),
      )
      .get("/dev/store/pages/:name", (request, response) =>
        response.type("text").send("The development store has no such page."),
      ),
  };
  return fake;
}
