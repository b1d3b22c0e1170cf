import { z } from "zod";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

export function isLoopbackUrl(url) {
  return LOOPBACK_HOSTNAMES.includes(URL.parse(url)?.hostname);
}

const requiredString = z.string("is required").min(1, "is required");

const environmentSchema = z.object({
  DATABASE_URL: requiredString,
  HOST: requiredString,
  PORT: requiredString.regex(/^\d+$/, "must be a port number").transform(Number),
  PUBLIC_URL: requiredString.refine(
    (url) => URL.parse(url)?.protocol === "https:" || isLoopbackUrl(url),
    "must be an https URL",
  ),
  SMTP_URL: requiredString.regex(/^smtps?:\/\//, "must be an smtp:// or smtps:// URL"),
  MAIL_FROM: requiredString,
  MEDIA_DIRECTORY: requiredString,
  ENCRYPTION_KEY: requiredString.regex(/^[0-9a-f]{64}$/i, "must be 32 bytes in hexadecimal"),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.string().default("info"),
});

/** Throws an Error that names each missing or invalid variable of `environment`. */
export function readConfig(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join("; "));
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL.replace(/\/$/, ""),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    mediaDirectory: data.MEDIA_DIRECTORY,
    encryptionKey: Buffer.from(data.ENCRYPTION_KEY, "hex"),
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    logLevel: data.LOG_LEVEL,
  };
}
