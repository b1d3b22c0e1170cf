import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { DAY_MS, HOUR_MS } from "@stringline/domain/limits";
import { unzipSync } from "fflate";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { recordPurchase, refreshPlans } from "../../src/services/billing/plans.js";
import {
  attachPhoto,
  createDefect,
  createMember,
  createOwner,
  createSite,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { getRefusal, requestInvite } from "./support.js";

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

    expect(await getRefusal(owner.patch(`/projects/${projectId}`, { name: "Renamed" }))).toBe(
      "402 plan_lapsed",
    );
    expect(await getRefusal(requestInvite(owner))).toBe("402 plan_lapsed");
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

    expect(await getRefusal(requestPurchase(purchaseToken))).toBe("409 purchase_refused");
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

describe("exports", () => {
  async function downloadZip(client, path) {
    const { body } = await client
      .get(path)
      .responseType("blob")
      .expect(200)
      .expect("Content-Type", "application/zip");
    const entries = unzipSync(body);
    const readText = (name) => Buffer.from(entries[name]).toString();
    return {
      entries,
      readJson: (name) => JSON.parse(readText(name)),
      allText: Object.keys(entries).map(readText).join(),
    };
  }

  test("a lapsed organisation's export holds every record and file", async () => {
    const bytes = await drawSitePhoto("frame", { width: 200, height: 150 });
    const defectId = await createDefect(owner);
    const { originalUrl } = await attachPhoto(owner, `defect:${defectId}`, { bytes });
    await owner.applyOps(
      Array.from({ length: 400 }, () =>
        owner.createOp("project", crypto.randomUUID(), { name: "Project", reference: "" }),
      ),
    );
    server.clock.advance(31 * DAY_MS);

    const { entries, readJson } = await downloadZip(owner, "/organisation/export");

    expect(new Set(readJson("records/project.json").map(({ id }) => id)).size).toBe(402);
    expect(readJson("records/defect.json")).toMatchObject([
      { id: defectId, photos: [{ originalUrl }] },
    ]);
    expect(Buffer.from(entries[`${originalUrl.replace("/media", "files")}.jpg`])).toEqual(bytes);
  });

  test("a personal export holds the member's own work and no secret", async () => {
    const inspector = await createMember(owner, "inspector");
    const site = await createSite(owner);
    await createDefect(owner, { siteId: site.siteId });
    const defectId = await createDefect(inspector, { siteId: site.siteId });
    server.clock.advance(31 * DAY_MS);

    const { readJson, allText } = await downloadZip(inspector, "/me/export");

    expect(readJson("account.json")).toMatchObject({
      email: inspector.user.email,
      memberships: [{ role: "inspector" }],
    });
    expect(readJson(`${owner.orgId}/records/defect.json`)).toMatchObject([{ id: defectId }]);
    expect(allText).not.toMatch(/argon2|tokenHash/);
    expect(allText).not.toContain(owner.user.email);
  });
});
