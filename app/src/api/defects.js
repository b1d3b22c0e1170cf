import { downloadFile } from "./transfers";

/** Saves the register at the local `path`. `query` holds `format` and the list route's filters. */
export function downloadDefectRegister(client, files, path, query) {
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
  return downloadFile(client, files, { route: `/defects/export?${queryString}`, path });
}
