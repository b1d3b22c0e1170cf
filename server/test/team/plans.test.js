import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { DAY_MS, HOUR_MS } from "@stringline/domain/limits";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { recordPurchase, refreshPlans } from "../../src/services/billing/plans.js";
import { createOwner, createSite } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { expectError, requestInvite } from "./support.js";

const STARTER_PRODUCT_ID = "stringline.starter.monthly";

const server = setUpTestServer();
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
});
afterEach(() => {
  server.fakes.billing.isAvailable = true;
});

const readPlan = async () => (await owner.read("/organisation")).plan;
const createPurchase = (overrides) =>
  server.fakes.billing.createPurchase({
    productId: STARTER_PRODUCT_ID,
    orgId: owner.orgId,
    ...overrides,
  });
const requestPurchase = (purchaseToken, client = owner) =>
  client.post("/organisation/purchases", { purchaseToken });

describe("a lapsed organisation", () => {
  test("refuses writes with 402 and serves reads", async () => {
    const { projectId } = await createSite(owner);
    server.clock.advance(30 * DAY_MS);

    await expectError(
      owner.patch(`/projects/${projectId}`, { name: "Renamed" }),
      402,
      "plan_lapsed",
    );
    await expectError(requestInvite(owner), 402, "plan_lapsed");
    await owner.get(`/projects/${projectId}`).expect(200);
  });

  test("is sent through the feed once", async () => {
    const { cursor } = await owner.pull();
    server.clock.advance(30 * DAY_MS);

    await refreshPlans(server.dependencies);
    const feed = await owner.pull(cursor);
    await refreshPlans(server.dependencies);

    expect(feed.records).toMatchObject([{ entity: "organisation", data: { plan: "lapsed" } }]);
    expect((await owner.pull(feed.cursor)).records).toEqual([]);
  });
});

describe("purchases", () => {
  test("a verified purchase reopens a lapsed organisation", async () => {
    server.clock.advance(31 * DAY_MS);

    await requestPurchase(createPurchase()).expect(200);

    expect(await readPlan()).toBe("starter");
    await createSite(owner);
  });

  test.each([
    ["unknown_purchase", () => "unknown"],
    ["unknown_product", () => createPurchase({ productId: "constructor" })],
    ["other_organisation", () => createPurchase({ orgId: crypto.randomUUID() })],
  ])("rejects a purchase with reason %s", async (reason, createToken) => {
    const { body } = await requestPurchase(createToken()).expect(409);

    expect(body.error.details).toEqual({ reason });
    expect(await readPlan()).toBe("trial");
  });

  test("rejects an expired purchase", async () => {
    const purchaseToken = createPurchase();
    server.clock.advance(31 * DAY_MS);

    await expectError(requestPurchase(purchaseToken), 409, "purchase_refused");
  });

  test("one subscription pays for one organisation", async () => {
    const otherOwner = await createOwner(server);
    await requestPurchase(createPurchase({ subscriptionId: "shared" })).expect(200);

    await requestPurchase(
      createPurchase({ subscriptionId: "shared", orgId: otherOwner.orgId }),
      otherOwner,
    ).expect(409);
  });

  test("a server without a verifier refuses purchases", async () => {
    const { membership } = owner;
    const context = {
      ...server.dependencies,
      purchaseVerifier: undefined,
      membership,
      organisation: membership.organisation,
    };

    await expect(recordPurchase(context, createPurchase())).rejects.toMatchObject({
      details: { reason: "no_verifier" },
    });
  });

  test("a renewal extends the plan without the app", async () => {
    const purchaseToken = createPurchase();
    await requestPurchase(purchaseToken).expect(200);
    server.clock.advance(30 * DAY_MS - HOUR_MS);
    server.fakes.billing.renewPurchase(purchaseToken);

    await refreshPlans(server.dependencies);

    server.clock.advance(DAY_MS);
    expect(await readPlan()).toBe("starter");
  });

  test.each([
    [true, "lapsed"],
    [false, "starter"],
  ])(
    "with store availability %s, an unrenewed plan becomes %s",
    async (isAvailable, expectedPlan) => {
      await requestPurchase(createPurchase()).expect(200);
      server.clock.advance(30 * DAY_MS - HOUR_MS);
      server.fakes.billing.isAvailable = isAvailable;

      await refreshPlans({ ...server.dependencies, logger: { error() {} } });

      server.clock.advance(2 * HOUR_MS);
      expect(await readPlan()).toBe(expectedPlan);
    },
  );

  test("the set-plan command records an invoiced plan", async () => {
    const { databaseUrl, smtpUrl, mediaDirectory, encryptionKey } = server.dependencies.config;
    const env = {
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: "0",
      PUBLIC_URL: server.url,
      SMTP_URL: smtpUrl,
      MAIL_FROM: "ops@example.com",
      MEDIA_DIRECTORY: mediaDirectory,
      ENCRYPTION_KEY: encryptionKey.toString("hex"),
    };
    const commandArguments = [
      "src/cli/setPlan.js",
      "--organisation",
      owner.orgId,
      "--plan",
      "enterprise",
      "--until",
      "2999-06-30",
    ];

    await promisify(execFile)(process.execPath, commandArguments, { env });

    expect(await owner.read("/organisation")).toMatchObject({
      plan: "enterprise",
      planExpiresAt: "2999-06-30T23:59:59.999Z",
    });
  });
});
