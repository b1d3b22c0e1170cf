import { randomUUID } from "node:crypto";
import { IsNull, MoreThan, Not } from "typeorm";
import { enqueueEmail } from "../email/emails.js";
import { createJoinAction } from "../team/inviteLinks.js";

export const SEND_PUSH_JOB = "send-push";

/** Returns the link that opens `target`, `{ entity, id }`, in the app. */
export function createRecordLink({ config, organisation }, target) {
  return `${config.publicUrl}/open/${organisation.id}/${target.entity}/${target.id}`;
}

/** Returns the button of an email about `target`. A contractor with no account gets an invite instead. */
export function createEmailAction(batch, membership, target, label = "Open in Stringline") {
  return membership.userId
    ? { label, url: createRecordLink(batch.context, target) }
    : createJoinAction(batch, membership);
}

/**
 * Adds a notification to the inbox of `membership` and pushes it. With `email`, which holds any of
 * the properties of createEmailJob, it is also emailed.
 */
export function notifyMember(batch, membership, { type, title, body, target, email }) {
  if (membership.removedAt) return;
  const { id } = batch.create("notification", {
    id: randomUUID(),
    membershipId: membership.id,
    type,
    title,
    body,
    target,
    read: false,
  });
  if (membership.userId && batch.context.pushSender) {
    batch.enqueueJob(SEND_PUSH_JOB, {
      userId: membership.userId,
      message: { notificationId: id, orgId: batch.orgId, type, title, body, target },
    });
  }
  if (email) {
    const action = email.action ?? createEmailAction(batch, membership, target);
    enqueueEmail(batch, {
      to: membership.email,
      subject: title,
      heading: title,
      blocks: [body],
      action,
      ...email,
    });
  }
}

export async function deliverPush({ dataSource, pushSender, clock }, { userId, message }) {
  const sessions = await dataSource.manager.findBy("session", {
    userId,
    pushToken: Not(IsNull()),
    expiresAt: MoreThan(clock.now()),
  });
  for (const pushToken of new Set(sessions.map((session) => session.pushToken)))
    await pushSender.send(pushToken, message);
}
