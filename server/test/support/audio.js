const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;

/** Returns a silent WAV file: mono, 8 bits a sample. */
export function createSilentAudio(durationSeconds) {
  const sampleCount = durationSeconds * SAMPLE_RATE;
  const bytes = Buffer.alloc(HEADER_BYTES + sampleCount, 128);
  bytes.write("RIFF", 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write("WAVEfmt ", 8);
  // Chunk size; PCM and channel count; sample rate; byte rate; block size and bit depth.
  [16, 0x1_0001, SAMPLE_RATE, SAMPLE_RATE, 0x8_0001].forEach((value, index) =>
    bytes.writeUInt32LE(value, 16 + 4 * index),
  );
  bytes.write("data", 36);
  bytes.writeUInt32LE(sampleCount, 40);
  return bytes;
}
