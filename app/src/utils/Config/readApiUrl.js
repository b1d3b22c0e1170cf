/** Returns `url` without a trailing slash. A release build accepts only https. */
export function readApiUrl(url, { isRelease }) {
  if (!url) throw new Error("EXPO_PUBLIC_API_URL is required");
  if (isRelease && !url.startsWith("https://"))
    throw new Error(`EXPO_PUBLIC_API_URL ${url} must start with https://`);
  return url.replace(/\/$/, "");
}
