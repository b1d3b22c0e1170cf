import { html } from "@stringline/domain/html";
import { formatReportNumber } from "@stringline/domain/labels";
import { z } from "zod";
import { formatDateTime } from "../dates.js";
import { sendPublicPage } from "../http/publicPage.js";
import { findVerification } from "../services/reports/reportIssue.js";

function sendVerification(
  response,
  { sequenceNumber, issuerName, issuedAt, timeZone, pdfSha256, isSuperseded },
) {
  const number = formatReportNumber(sequenceNumber);
  sendPublicPage(
    response,
    isSuperseded ? `Report ${number} has been superseded` : `Report ${number} is current`,
    html`<p>
        ${isSuperseded ? "A corrected report replaces it. Ask the issuer for the current one." : "It has not been superseded."}
      </p>
      <dl>
        <dt>Issued by</dt>
        <dd>${issuerName}</dd>
        <dt>Issued on</dt>
        <dd>${formatDateTime(issuedAt, timeZone)}</dd>
        <dt>SHA-256 of the PDF</dt>
        <dd><code>${pdfSha256}</code></dd>
      </dl>
      <p>If your copy of the PDF has this SHA-256, it has not changed since it was issued.</p>`,
  );
}

export default [
  {
    method: "get",
    path: "/verify/{token}",
    summary: "Show the public page that an issued report's QR code leads to",
    access: "public",
    params: z.object({ token: z.string().max(100) }),
    contentType: "text/html",
    async handle({ context, params, response }) {
      const verification = await findVerification(context, params.token);
      if (verification) sendVerification(response, verification);
      else
        sendPublicPage(
          response.status(404),
          "Report not found",
          html`<p>No issued report has this address. Scan the code again, or ask the issuer.</p>`,
        );
    },
  },
];
