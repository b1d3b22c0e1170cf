import { pipeline } from "node:stream/promises";
import { createOrganisationExport, createPersonalExport } from "../services/exports/dataExports.js";

async function sendArchive(response, archive, fileName) {
  try {
    await pipeline(archive, response.attachment(fileName));
  } catch (error) {
    // The client cancelled the download.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  }
}

export default [
  {
    method: "get",
    path: "/organisation/export",
    summary: "Download the organisation's records and files; owner only, on any plan",
    contentType: "application/zip",
    handle: async ({ context, response }) =>
      sendArchive(response, await createOrganisationExport(context), "stringline-organisation.zip"),
  },
  {
    method: "get",
    path: "/me/export",
    summary: "Download the user's personal data",
    access: "user",
    contentType: "application/zip",
    handle: async ({ context, response }) =>
      sendArchive(response, await createPersonalExport(context), "stringline-personal-data.zip"),
  },
];
