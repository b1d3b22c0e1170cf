import { MAX_VOICE_NOTE_SECONDS } from "@stringline/domain/limits";
import { ApiError } from "../../errors.js";

/** A recorder stops a moment after its timer. */
const TOLERANCE_SECONDS = 10;

/**
 * Refuses a recording over MAX_VOICE_NOTE_SECONDS.
 * A file whose duration cannot be read is still field work, and has only its size limit.
 */
export async function assertAudioDuration(path) {
  // Loaded on first use, since most processes never receive a voice note.
  const { parseFile } = await import("music-metadata");
  const { format } = await parseFile(path, { duration: true, skipCovers: true }).catch((error) => {
    if (error.syscall) throw error;
    return { format: {} };
  });
  if (format.duration > MAX_VOICE_NOTE_SECONDS + TOLERANCE_SECONDS) {
    throw new ApiError(
      "too_large",
      `duration ${Math.round(format.duration)} s exceeds MAX_VOICE_NOTE_SECONDS ${MAX_VOICE_NOTE_SECONDS}`,
    );
  }
}
