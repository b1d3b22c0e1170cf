import { getMediaId } from "@stringline/domain/ownerRef";
import sharp from "sharp";
import { renderEmail } from "./emailLayout.js";

export const SEND_EMAIL_JOB = "send-email";

const IMAGE_WIDTH_PX = 960;

/**
 * Returns the job that sends one email.
 *
 * `email` is `{ to, subject, heading, blocks, action? }`. A block is a paragraph string,
 * `{ heading }`, `{ details: [[label, value]] }` or `{ imageUrl }`; `action` is `{ label, url }`.
 * With `organisation`, the email carries its name, logo, colour and footer.
 */
export function createEmailJob(email, organisation) {
  const branding = organisation && {
    orgId: organisation.id,
    name: organisation.name,
    colour: organisation.colour,
    footer: organisation.footer,
    logoUrl: organisation.logoUrl,
  };
  return { name: SEND_EMAIL_JOB, data: { ...email, branding } };
}

/** Sends `email`, in the organisation's branding, once `batch` commits. */
export function enqueueEmail(batch, email) {
  const { name, data } = createEmailJob(email, batch.context.organisation);
  batch.enqueueJob(name, data);
}

/** Returns an inline attachment for each of `urls` whose file has arrived and decodes. */
async function createInlineImages({ dataSource, mediaStore, logger }, { orgId, logoUrl }, urls) {
  const attachments = [];
  for (const url of new Set([logoUrl, ...urls].filter(Boolean))) {
    const media = await dataSource.manager.findOneBy("media", { orgId, id: getMediaId(url) });
    if (!media?.sha256) continue;
    const format = url === logoUrl ? "png" : "jpeg";
    try {
      const content = await sharp(mediaStore.getPath(media))
        .autoOrient()
        .resize({ width: IMAGE_WIDTH_PX, withoutEnlargement: true })
        .toFormat(format)
        .toBuffer();
      attachments.push({ cid: media.id, filename: `${media.id}.${format}`, content });
    } catch (error) {
      logger.warn({ err: error, mediaId: media.id }, "email is sent without an undecodable image");
    }
  }
  return attachments;
}

/** `jobId` keeps the Message-ID the same across retries. */
export async function deliverEmail(dependencies, email, jobId) {
  const imageUrls = email.blocks.map((block) => block.imageUrl);
  const attachments = email.branding
    ? await createInlineImages(dependencies, email.branding, imageUrls)
    : [];
  const { html, text } = renderEmail(email, new Set(attachments.map(({ cid }) => cid)));
  const messageId = `<${jobId}@${new URL(dependencies.config.publicUrl).hostname}>`;
  try {
    await dependencies.mailer.sendMail({
      to: email.to,
      subject: email.subject,
      html,
      text,
      attachments,
      messageId,
    });
  } catch (error) {
    if (!error.permanent || error.code === "EAUTH") throw error;
    dependencies.logger.error(
      { jobId, responseCode: error.responseCode },
      "SMTP server refused the email permanently",
    );
  }
}
