import { html } from "@stringline/domain/html";
import { createInvitePath } from "@stringline/domain/invites";
import { ROLE_LABELS } from "@stringline/domain/labels";
import { previewInvite } from "../../services/team/inviteAcceptance.js";
import { sendPublicPage } from "../publicPage.js";

async function findPreview(context, link) {
  try {
    return await previewInvite(context, link);
  } catch (error) {
    if (error.code !== "not_found") throw error;
    return null;
  }
}

export async function showInvitePage({ context, params, query, response }) {
  const link = { ...params, ...query };
  const invite = await findPreview(context, link);
  if (!invite) {
    const content = html`<p>
      It was withdrawn, or replaced by a newer one. Look for a later email, or ask for a new invite.
    </p>`;
    return sendPublicPage(response.status(404), "This invite no longer works", content);
  }
  if (invite.status === "expired")
    return sendPublicPage(
      response,
      "This invite has expired",
      html`<p>Ask ${invite.organisationName} to send it again.</p>`,
    );
  if (invite.status === "accepted") {
    return sendPublicPage(
      response,
      `You joined ${invite.organisationName}`,
      html`<p>Sign in to the app as ${invite.email}.</p>
        <a class="button" href="stringline://">Open Stringline</a>`,
    );
  }
  if (invite.isPlanLapsed) {
    return sendPublicPage(
      response,
      "You can't join just yet",
      html`<p>
        The Stringline plan of ${invite.organisationName} has ended. Ask them to renew it, then open
        this link again.
      </p>`,
    );
  }
  const path = createInvitePath(link);
  return sendPublicPage(
    response,
    `Join ${invite.organisationName}`,
    html`<dl>
        <dt>Your role</dt>
        <dd>${ROLE_LABELS[invite.role]}</dd>
        <dt>Your email</dt>
        <dd>${invite.email}</dd>
      </dl>
      <a class="button" href="stringline://${path}">Open in Stringline</a>
      <p>
        New to Stringline? Install it from the App Store or Google Play, then come back and tap the
        button. Or tap “I have an invite” in the app and paste this link:
      </p>
      <p
        style="padding: 12px; border-radius: 10px; background: #edf0f4; font-size: 14px; user-select: all"
      >
        ${context.config.publicUrl}/${path}
      </p>`,
  );
}
