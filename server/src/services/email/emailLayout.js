import { getReadableTextColour } from "@stringline/domain/colour";
import { html } from "@stringline/domain/html";
import { getMediaId } from "@stringline/domain/ownerRef";

const DEFAULT_BRANDING = { name: "Stringline", colour: "#2563EB", footer: "" };
const FONT = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

function renderImage(url, contentIds, style) {
  return url && contentIds.has(getMediaId(url))
    ? html`<img src="cid:${getMediaId(url)}" alt="" style="${style}" />`
    : "";
}

function renderHtmlBlock(block, contentIds) {
  if (typeof block === "string")
    return html`<p style="margin:0 0 16px;white-space:pre-line">${block}</p>`;
  if (block.heading)
    return html`<h2 style="margin:24px 0 8px;font-size:17px">${block.heading}</h2>`;
  if (block.imageUrl)
    return renderImage(
      block.imageUrl,
      contentIds,
      "display:block;max-width:100%;border-radius:10px;margin:0 0 16px",
    );
  const rows = block.details.map(
    ([label, value]) =>
      html`<tr>
        <td style="padding:6px 16px 6px 0;color:#566575;vertical-align:top;white-space:nowrap">
          ${label}
        </td>
        <td style="padding:6px 0;font-weight:600;word-break:break-word;overflow-wrap:anywhere">
          ${value}
        </td>
      </tr>`,
  );
  return html`<table
    role="presentation"
    style="margin:0 0 16px;border-collapse:collapse;font-size:15px"
  >
    ${rows}
  </table>`;
}

function renderTextBlock(block) {
  if (typeof block === "string") return block;
  return block.heading ?? block.details?.map(([label, value]) => `${label}: ${value}`).join("\n");
}

/** Returns `{ html, text }`. `contentIds` holds the media ids that are attached inline. */
export function renderEmail({ heading, blocks, action, branding = DEFAULT_BRANDING }, contentIds) {
  const footer = [branding.footer, "Sent with Stringline"].filter(Boolean).join(" · ");
  const buttonStyle = `display:inline-block;padding:14px 24px;border-radius:10px;font-weight:700;text-decoration:none;background:${branding.colour};color:${getReadableTextColour(branding.colour)}`;
  const document = html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
      </head>
      <body
        style="margin:0;padding:24px 12px;background:#F4F6F9;color:#1F2D3B;font-size:16px;line-height:1.45;${FONT}"
      >
        <div
          style="max-width:520px;margin:0 auto;padding:28px;background:#FFFFFF;border-radius:12px;border-top:6px solid ${branding.colour}"
        >
          ${renderImage(branding.logoUrl, contentIds, "display:block;max-height:48px;max-width:200px;margin:0 0 12px")}
          <p style="margin:0 0 20px;font-weight:700">${branding.name}</p>
          <h1 style="margin:0 0 16px;font-size:22px;line-height:1.25">${heading}</h1>
          ${blocks.map((block) => renderHtmlBlock(block, contentIds))}
          ${action ? html`<a href="${action.url}" style="${buttonStyle}">${action.label}</a>` : ""}
        </div>
        <p style="margin:16px 0 0;text-align:center;font-size:13px;color:#566575">${footer}</p>
      </body>
    </html>`;
  const textParts = [
    branding.name,
    heading,
    ...blocks.map(renderTextBlock),
    action && `${action.label}: ${action.url}`,
    footer,
  ];
  return { html: String(document), text: textParts.filter(Boolean).join("\n\n") };
}
