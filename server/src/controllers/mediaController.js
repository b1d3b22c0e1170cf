import { MEDIA_KINDS } from "@stringline/domain/enums";
import { MAX_DOCUMENT_BYTES } from "@stringline/domain/limits";
import { z } from "zod";
import { findReadableMedia, saveUpload } from "../services/media/mediaFiles.js";
import { fieldSchemas } from "../validation.js";

export default [
  {
    method: "post",
    path: "/media",
    summary: "Upload a file; a repeat with the same bytes succeeds",
    access: "anyMember",
    status: 201,
    maxFileBytes: MAX_DOCUMENT_BYTES,
    body: z.object({
      id: fieldSchemas.id,
      kind: z.enum(MEDIA_KINDS),
      sha256: z.hash("sha256").toLowerCase(),
    }),
    response: z.object({ url: z.string() }),
    handle: ({ context, body, file }) => saveUpload(context, body, file),
  },
  {
    method: "get",
    path: "/media/{id}",
    summary: "Download a file",
    access: "anyMember",
    contentType: "application/octet-stream",
    async handle({ context, params, response }) {
      const media = await findReadableMedia(context, params.id);
      // Served as an attachment, so that a browser never runs an uploaded document.
      response.attachment(media.id).type(media.contentType);
      response.sendFile(context.mediaStore.getPath(media), {
        dotfiles: "allow",
        cacheControl: false,
      });
    },
  },
];
