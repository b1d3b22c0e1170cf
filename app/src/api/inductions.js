import { downloadFile } from "./transfers";

/** Saves the PDF of a site's induction register at the local `path`. */
export function downloadInductionRegister(client, files, path, siteId) {
  return downloadFile(client, files, { route: `/sites/${siteId}/induction-register`, path });
}
