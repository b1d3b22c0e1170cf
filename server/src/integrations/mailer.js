import nodemailer from "nodemailer";
import { isLoopbackUrl } from "../config.js";

const TIMEOUT_MS = 20_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  if (!isLoopbackUrl(smtpUrl)) url.searchParams.set("requireTLS", "true");
  for (const option of ["connectionTimeout", "greetingTimeout", "socketTimeout"])
    url.searchParams.set(option, TIMEOUT_MS);
  const transport = nodemailer.createTransport(url.href, {
    from: mailFrom,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    /** `to` is one address; as an object it cannot be split into several at a comma. */
    async sendMail({ to, ...message }) {
      await transport.sendMail({ ...message, to: { name: "", address: to } });
    },
  };
}
