import { MAX_DOCUMENT_BYTES, MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "@stringline/domain/limits";
import { createMediaUrl } from "@stringline/domain/ownerRef";
import { isContractor } from "@stringline/domain/permissions";
import { fileTypeFromFile } from "file-type";
import sharp from "sharp";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";
import { RecordSet } from "../records/RecordSet.js";
import { assertPlanActive, runWriteBatch } from "../records/runWriteBatch.js";
import { assertAudioDuration } from "./audioDuration.js";
import { canReadMedia } from "./mediaReferences.js";

const IMAGE_TYPES = ["image/jpeg", "image/png", "image/webp"];
const AUDIO_TYPES = [
  "audio/x-m4a",
  "audio/mp4",
  "video/mp4",
  "audio/aac",
  "audio/mpeg",
  "audio/wav",
  "video/webm",
  "video/3gpp",
];
const PROGRAM_TYPES = [
  "application/x-msdownload",
  "application/x-elf",
  "application/x-mach-binary",
  "application/vnd.android.package-archive",
  "application/java-archive",
];
const IMAGE_RULE = { maxBytes: MAX_PHOTO_BYTES, contentTypes: IMAGE_TYPES, inspect: inspectImage };

const RULES_BY_KIND = {
  photo: IMAGE_RULE,
  logo: IMAGE_RULE,
  signature: IMAGE_RULE,
  audio: { maxBytes: MAX_PHOTO_BYTES, contentTypes: AUDIO_TYPES },
  document: { maxBytes: MAX_DOCUMENT_BYTES },
};

/** Returns the content type, from the image's header. */
async function inspectImage(path) {
  const { format, width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new ApiError(
        "unsupported_media_type",
        `file is not an image of type ${IMAGE_TYPES.join(", ")}`,
      );
    });
  if (width * height > MAX_PHOTO_PIXELS)
    throw new ApiError(
      "too_large",
      `pixel count ${width * height} exceeds MAX_PHOTO_PIXELS ${MAX_PHOTO_PIXELS}`,
    );
  return `image/${format}`;
}

/** Returns the content type, from the file's leading bytes. */
async function inspectFile(path) {
  return (await fileTypeFromFile(path))?.mime ?? "application/octet-stream";
}

/** Returns the content type. */
async function validateFile(kind, { path, sizeBytes }) {
  const { maxBytes, contentTypes, inspect = inspectFile } = RULES_BY_KIND[kind];
  if (sizeBytes === 0) throw new ApiError("invalid_input", "file size is 0");
  if (sizeBytes > maxBytes)
    throw new ApiError("too_large", `file size ${sizeBytes} exceeds the ${kind} limit ${maxBytes}`);
  const contentType = await inspect(path);
  if (PROGRAM_TYPES.includes(contentType))
    throw new ApiError("unsupported_media_type", `content type ${contentType} is a program`);
  if (contentTypes && !contentTypes.includes(contentType)) {
    throw new ApiError(
      "unsupported_media_type",
      `content type ${contentType} of a ${kind} is not one of ${contentTypes.join(", ")}`,
    );
  }
  if (kind === "audio") await assertAudioDuration(path);
  return contentType;
}

function recordUpload(batch, id, properties) {
  const media = batch.get("media", id);
  if (!media) {
    batch.create("media", { id, referencedBy: [], ...properties });
  } else if (
    media.sha256 ? media.sha256 !== properties.sha256 : media.createdByUserId !== batch.userId
  ) {
    throw new ApiError(
      "media_conflict",
      `media ${id} has other content or belongs to another user`,
    );
  } else if (!media.sha256) {
    batch.update("media", id, properties);
  }
}

/** `file` is a temporary file of the media store. The bytes are durable before the row commits. */
export async function saveUpload(context, { id, kind, sha256 }, file) {
  assertAllowed(
    !isContractor(context.membership) || ["photo", "audio"].includes(kind),
    `upload media of kind ${kind}`,
  );
  assertPlanActive(context);
  if (file.sha256 !== sha256)
    throw new ApiError(
      "checksum_mismatch",
      `sha256 of the received file is ${file.sha256}, not ${sha256}`,
    );
  const validation = validateFile(kind, file);
  await context.mediaStore.commitFile(
    file.path,
    { orgId: context.organisation.id, id, sha256 },
    validation,
  );
  const properties = { kind, sha256, contentType: await validation, sizeBytes: file.sizeBytes };
  await runWriteBatch(context, (batch) => recordUpload(batch, id, properties), {
    lookups: [{ entity: "media", property: "id", values: [id] }],
    isRepeatable: true,
  });
  return { url: createMediaUrl(id) };
}

export async function findReadableMedia(context, id) {
  const recordSet = new RecordSet(context);
  const [media] = await recordSet.load("media", [id]);
  if (!media?.sha256 || !(await canReadMedia(recordSet, media)))
    throw createNotFoundError("media", id);
  return media;
}
