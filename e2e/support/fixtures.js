import { test as base, expect } from "@playwright/test";
import { seedDemoData } from "../../server/dev/seed/seedDemoData.js";
import { startTestServer } from "../../server/test/support/startTestServer.js";
import { Phone } from "./Phone.js";

const SITE_LOCATION = { latitude: -33.6421, longitude: 150.8964, accuracy: 6 };
const WORKER_FIXTURE = { scope: "worker", timeout: 180_000 };

export const test = base.extend({
  /** The real server on its own database, with its job workers running. */
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await server.dependencies.jobQueue.startWorkers(server.dependencies);
      await provide(server);
      await server.close();
    },
    WORKER_FIXTURE,
  ],

  /** The demo organisation, shared by the tests of a worker. */
  demo: [async ({ server }, provide) => provide(await seedDemoData(server)), WORKER_FIXTURE],

  /** `openPhone(client?, contextOptions?)` installs the app on a new phone, signed in as `client`. */
  async openPhone({ browser, server }, provide) {
    const phones = [];
    await provide(async (client, contextOptions) => {
      const context = await browser.newContext({
        geolocation: SITE_LOCATION,
        permissions: ["geolocation", "microphone", "local-network-access"],
        ...contextOptions,
      });
      const phone = await Phone.open(context, server.url);
      phones.push(phone);
      if (client) await phone.signIn(client);
      return phone;
    });
    server.clock.reset();
    for (const phone of phones) await phone.page.context().close();
    expect(phones.flatMap((phone) => phone.pageErrors)).toEqual([]);
  },
});

export { expect };
