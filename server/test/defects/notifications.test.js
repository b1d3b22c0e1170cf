import { randomUUID } from "node:crypto";
import { addCalendarDays } from "@stringline/domain/defectDates";
import { DAY_MS, MINUTE_MS } from "@stringline/domain/limits";
import { createDefectOwnerRef } from "@stringline/domain/ownerRef";
import supertest from "supertest";
import { describe, expect, test } from "vitest";
import { drawSitePhoto } from "../../dev/sitePhotos.js";
import { prepareAssignmentEmail } from "../../src/services/defects/assignmentEmails.js";
import { sendDeadlineAlerts } from "../../src/services/defects/deadlineAlerts.js";
import { createDefect, createSite } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";
import { sendTransition, setUpDefectFixture, submitForReview } from "./defectFixture.js";

const server = setUpTestServer();
const fixture = setUpDefectFixture(server);

async function readEmails(address = fixture.contractor.user.email) {
  await server.runJobs();
  return server.inbox.listMessagesTo(address);
}

async function listNotificationTypes(client) {
  return (await client.read("/notifications")).items.map(({ type }) => type).reverse();
}

function createAssignmentOp(title) {
  const { inspector, contractor, siteId } = fixture;
  return inspector.createOp("defect", randomUUID(), {
    siteId,
    title,
    severity: "low",
    priority: "P3",
    trade: "Painter",
    contractorMembershipId: contractor.membership.id,
  });
}

describe("assignment email", () => {
  async function raiseWithUnsentPhoto() {
    const { inspector, raiseDefect } = fixture;
    const mediaId = randomUUID();
    const ownerRef = createDefectOwnerRef(await raiseDefect());
    await inspector.createRecord("photo", {
      ownerRef,
      originalUrl: `/media/${mediaId}`,
      takenAt: server.clock.now().toISOString(),
    });
    return mediaId;
  }

  test("holds the branding, the details as text and a link to the defect", async () => {
    const { owner, raiseDefect } = fixture;
    await owner.patch("/organisation", { colour: "#0F5E66" }).expect(200);
    const defectId = await raiseDefect({ title: "<b>Strap</b> missing", dueDate: "2099-03-15" });

    const [email] = await readEmails();

    expect(email.subject).toBe("Defect assigned: D-0001 <b>Strap</b> missing");
    for (const text of [
      "#0F5E66",
      "&lt;b&gt;Strap",
      "15 Mar 2099",
      "Gate code 4412",
      `/open/${owner.orgId}/defect/${defectId}`,
    ])
      expect(email.html).toContain(text);
  });

  test("waits for a photo that is still uploading", async () => {
    const { inspector, contractor } = fixture;
    const mediaId = await raiseWithUnsentPhoto();
    await prepareAssignmentEmail(server.dependencies, {
      orgId: contractor.orgId,
      membershipId: contractor.membership.id,
      checkCount: 0,
    });
    const defect = await server.dependencies.dataSource.manager.findOneBy("defect", {
      orgId: contractor.orgId,
    });
    expect(defect.unemailedAssignmentAt).not.toBeNull();
    await inspector.upload(await drawSitePhoto("frame", { width: 400, height: 300 }), {
      id: mediaId,
    });

    expect(
      (await readEmails()).map(({ attachments }) => attachments.map(({ cid }) => cid)),
    ).toEqual([[mediaId]]);
  });

  test("is sent without a photo that never arrives", async () => {
    await raiseWithUnsentPhoto();
    expect((await readEmails()).map(({ attachments }) => attachments)).toEqual([[]]);
  });

  test("is one message for 40 defects sent in two batches", async () => {
    const ops = Array.from({ length: 40 }, (value, index) =>
      createAssignmentOp(`Paint run ${index + 1}`),
    );
    await fixture.inspector.applyOps(ops.slice(0, 25));
    await fixture.inspector.applyOps(ops.slice(25));

    const emails = await readEmails();

    expect(emails.map(({ subject }) => subject)).toEqual([
      "40 defects assigned by Harbourline Certifiers",
    ]);
    expect(emails[0].text).toContain("D-0040 Paint run 40");
  });

  test("failure case 6: a replayed op gives one defect, one history entry of each kind and one email", async () => {
    const { inspector, contractor } = fixture;
    const op = createAssignmentOp("Paint run");
    await inspector.applyOps([op]);
    await server.runJobs();
    await inspector.applyOps([op]);

    expect(
      (await inspector.read("/defects")).items.map(({ history }) =>
        history.map(({ type }) => type),
      ),
    ).toEqual([["created", "assignment"]]);
    expect(await readEmails()).toHaveLength(1);
    expect(await listNotificationTypes(contractor)).toEqual(["defect_assigned"]);
  });

  test("is retried after a temporary SMTP failure", async () => {
    await server.runJobs();
    server.inbox.failureCount = 1;
    await fixture.raiseDefect();

    await expect(server.runJobs()).rejects.toThrow("451");
    expect(await readEmails()).toHaveLength(1);
  });

  test("links an invited contractor to their invite", async () => {
    const email = `${randomUUID()}@example.com`;
    await fixture.owner
      .post("/invites", { id: randomUUID(), email, role: "contractor" })
      .expect(201);
    const membership = (await fixture.owner.pullRecords("membership")).find(
      (candidate) => candidate.email === email,
    );
    await fixture.raiseDefect({ contractorMembershipId: membership.id });

    expect(
      (await readEmails(email)).find(({ subject }) => subject.startsWith("Defect assigned")).text,
    ).toMatch(/\/invites\/[\w-]+\?token=/);
  });
});

describe("inbox and push", () => {
  test("notifies the other party of each step, and emails the contractor a rejection", async () => {
    const { inspector, contractor, raiseDefect } = fixture;
    const defectId = await raiseDefect();
    await contractor.sendOp("defectComment", defectId, { comment: "Not my work." });
    await submitForReview(contractor, defectId);
    await sendTransition(inspector, defectId, "pending_review", "in_progress", "One strap short");

    expect(await listNotificationTypes(inspector)).toEqual(["defect_comment", "defect_review"]);
    expect(await listNotificationTypes(contractor)).toEqual([
      "defect_assigned",
      "defect_sent_back",
    ]);
    expect(
      (await readEmails()).find(({ subject }) => subject === "D-0001 was sent back").text,
    ).toContain("One strap short");
  });

  test("notifies the contractor of a closure and a reopen", async () => {
    const { owner, contractor, raiseDefect } = fixture;
    const defectId = await raiseDefect();
    await submitForReview(contractor, defectId);
    await sendTransition(owner, defectId, "pending_review", "closed");
    await sendTransition(owner, defectId, "closed", "open");

    expect(await listNotificationTypes(contractor)).toEqual([
      "defect_assigned",
      "defect_closed",
      "defect_reopened",
    ]);
  });

  test("notifies the contractor of a new due date and a withdrawal", async () => {
    const { owner, contractor, raiseDefect } = fixture;
    const defectId = await raiseDefect();
    await owner.sendOp("defect", defectId, { dueDate: "2099-03-15" });
    await owner.sendOp("defect", defectId, { contractorMembershipId: null });

    expect(await listNotificationTypes(contractor)).toEqual([
      "defect_assigned",
      "defect_rescheduled",
      "defect_withdrawn",
    ]);
  });

  test("pushes to a registered token until sign-out", async () => {
    const { contractor, raiseDefect } = fixture;
    const token = randomUUID();
    await contractor.put("/me/push-token", { token }).expect(204);
    const defectId = await raiseDefect();
    await server.runJobs();
    await contractor.post("/auth/logout").expect(204);
    await raiseDefect();
    await server.runJobs();

    expect(
      server.fakes.push.sentMessages.filter(({ pushToken }) => pushToken === token),
    ).toMatchObject([
      {
        message: {
          orgId: contractor.orgId,
          type: "defect_assigned",
          target: { entity: "defect", id: defectId },
        },
      },
    ]);
  });

  test("lets only its recipient mark a notification as read", async () => {
    const { owner, contractor, raiseDefect } = fixture;
    await raiseDefect();
    const [{ id }] = await contractor.pullRecords("notification");

    expect((await owner.sendOp("notification", id, { read: true })).error.code).toBe("not_found");
    await contractor.sendOp("notification", id, { read: true });
    expect(await contractor.pullRecords("notification")).toMatchObject([{ read: true }]);
  });

  test("serves a page that opens an emailed link in the app", async () => {
    const path = `open/${randomUUID()}/defect/${randomUUID()}`;
    expect((await supertest(server.url).get(`/${path}`).expect(200)).text).toContain(
      `href="stringline://${path}"`,
    );
  });
});

describe("deadline alert", () => {
  const dueDate = addCalendarDays(new Date().toISOString().slice(0, 10), 10);
  /** 17:00 in Perth, which has no daylight saving, two days before the due date. */
  const alertTimeMs = Date.parse(`${dueDate}T17:00:00+08:00`) - 2 * DAY_MS;

  async function raisePerthDefect(overrides) {
    const { siteId } = await createSite(fixture.owner, { timeZone: "Australia/Perth" });
    return fixture.raiseDefect({ siteId, dueDate, ...overrides });
  }

  async function countAlertsAt(timeMs, client = fixture.contractor) {
    server.clock.setTime(timeMs);
    await Promise.all([
      sendDeadlineAlerts(server.dependencies),
      sendDeadlineAlerts(server.dependencies),
    ]);
    return (await listNotificationTypes(client)).filter((type) => type === "defect_deadline")
      .length;
  }

  test("goes once to the contractor and the assigner, 48 hours before 17:00 site time", async () => {
    await raisePerthDefect();

    expect(await countAlertsAt(alertTimeMs - MINUTE_MS)).toBe(0);
    expect(await countAlertsAt(alertTimeMs)).toBe(1);
    expect(await countAlertsAt(alertTimeMs + DAY_MS)).toBe(1);
    expect(await countAlertsAt(alertTimeMs + DAY_MS, fixture.inspector)).toBe(1);
    expect(
      (await readEmails()).filter(({ subject }) => subject.startsWith("D-0001 is due")),
    ).toHaveLength(1);
  });

  test("goes again for a new due date", async () => {
    const defectId = await raisePerthDefect();
    await countAlertsAt(alertTimeMs);
    await fixture.owner.sendOp("defect", defectId, { dueDate: addCalendarDays(dueDate, 3) });

    expect(await countAlertsAt(alertTimeMs + 3 * DAY_MS)).toBe(2);
  });

  test("skips a defect that is pending review", async () => {
    await submitForReview(fixture.contractor, await raisePerthDefect());
    expect(await countAlertsAt(alertTimeMs)).toBe(0);
  });

  test("goes to the author of a defect with no contractor", async () => {
    await createDefect(fixture.owner, { dueDate });
    expect(await countAlertsAt(alertTimeMs, fixture.owner)).toBe(1);
  });
});
