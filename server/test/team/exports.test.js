import { DAY_MS } from "@stringline/domain/limits";
import { unzipSync } from "fflate";
import { beforeEach, describe, expect, test } from "vitest";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import {
  attachPhoto,
  createDefect,
  createMember,
  createOwner,
  createSite,
} from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();
let owner;
beforeEach(async () => {
  owner = await createOwner(server);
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
