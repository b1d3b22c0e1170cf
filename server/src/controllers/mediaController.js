import { MEDIA_KINDS } from "@stringline/domain/enums";
import { MAX_DOCUMENT_BYTES } from "@stringline/domain/limits";
import { z } from "zod";
import { findReadableMedia, saveUpload } from "../services/media/mediaFiles.js";
import { findThumbnailPath } from "../services/media/thumbnails.js";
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
    summary: "Download a file, or a JPEG thumbnail of a photo, logo or signature",
    access: "anyMember",
    query: z.object({ size: z.enum(["thumbnail"]).optional() }),
    contentType: "application/octet-stream",
    async handle({ context, params, query, response }) {
      const media = await findReadableMedia(context, params.id);
      const [path, contentType] = query.size
        ? [await findThumbnailPath(context, media), "image/jpeg"]
        : [context.mediaStore.getPath(media), media.contentType];
      // Served as an attachment, so that a browser never runs an uploaded document.
      response.attachment(media.id).type(contentType);
      response.sendFile(path, { dotfiles: "allow", cacheControl: false });
    },
  },
];
