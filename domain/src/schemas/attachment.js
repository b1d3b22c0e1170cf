import { MAX_VOICE_NOTE_SECONDS } from "../limits.js";
import { normaliseOwnerRef, OWNER_REF_PATTERN } from "../ownerRef.js";
import { createFieldSchemas } from "./fields.js";
import { HEX_COLOUR_PATTERN } from "./organisation.js";

function createOwnerRefSchema(z) {
  return z.string().overwrite(normaliseOwnerRef).regex(OWNER_REF_PATTERN);
}

/** Coordinates are pixels of the upright original image. */
function createMarkupSchema(z) {
  const { shortText } = createFieldSchemas(z);
  const shape = z.object({
    type: z.enum(["arrow", "circle", "freehand", "text"]),
    colour: z.string().regex(HEX_COLOUR_PATTERN),
    points: z.array(z.array(z.number()).length(2)).min(1).max(5000),
    text: shortText.optional(),
  });
  return z.array(shape).max(500);
}

export function createPhotoSchema(z) {
  const { instant, mediaUrl, shortText, latitude, longitude, positiveInteger } =
    createFieldSchemas(z);
  return z.object({
    ownerRef: createOwnerRefSchema(z),
    originalUrl: mediaUrl,
    takenAt: instant,
    annotatedUrl: mediaUrl.nullish(),
    markup: createMarkupSchema(z).optional(),
    caption: shortText.nullish(),
    width: positiveInteger.nullish(),
    height: positiveInteger.nullish(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
  });
}

export function createVoiceNoteSchema(z) {
  const { instant, mediaUrl } = createFieldSchemas(z);
  return z.object({
    ownerRef: createOwnerRefSchema(z),
    audioUrl: mediaUrl,
    durationSeconds: z
      .number()
      .min(0)
      .max(MAX_VOICE_NOTE_SECONDS, "A voice note can be up to 5 minutes."),
    takenAt: instant.optional(),
  });
}
