import { sendStream, setAttachment } from "../http/downloads.js";
import { createOrganisationExport, createPersonalExport } from "../services/exports/dataExports.js";

function sendArchive(response, archive, name) {
  return sendStream(setAttachment(response, name, "zip"), archive);
}

export default [
  {
    method: "get",
    path: "/organisation/export",
    summary: "Download the organisation's records and files; owner only, on any plan",
    contentType: "application/zip",
    handle: ({ context, response }) =>
      sendArchive(response, createOrganisationExport(context), "stringline-organisation"),
  },
  {
    method: "get",
    path: "/me/export",
    summary: "Download the user's personal data",
    access: "user",
    contentType: "application/zip",
    handle: ({ context, response }) =>
      sendArchive(response, createPersonalExport(context), "stringline-personal-data"),
  },
];
