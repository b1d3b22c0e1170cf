import { ApiError } from "../../errors.js";
import { prepareThumbnail, UndecodableImageError } from "../../integrations/imageCopies.js";

/** Returns the path of the thumbnail of `media`. A document is refused: no upload check bounds its pixels. */
export async function findThumbnailPath({ mediaStore }, media) {
  if (media.kind === "document" || !media.contentType.startsWith("image/"))
    throw new ApiError(
      "unsupported_media_type",
      `media ${media.id} of kind ${media.kind} has no thumbnail`,
    );
  try {
    return await prepareThumbnail(mediaStore.getPath(media));
  } catch (error) {
    if (!(error instanceof UndecodableImageError)) throw error;
    throw new ApiError("unsupported_media_type", `media ${media.id} cannot be decoded`);
  }
}
