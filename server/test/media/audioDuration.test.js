import { expect, test } from "vitest";
import { createSilentAudio } from "../support/audio.js";
import { createOwner } from "../support/factories.js";
import { setUpTestServer } from "../support/setUpTestServer.js";

const server = setUpTestServer();

async function uploadAudio(durationSeconds) {
  const owner = await createOwner(server);
  return owner.requestUpload(createSilentAudio(durationSeconds), { kind: "audio" });
}

test("accepts a recording that stopped just after the limit", async () => {
  expect((await uploadAudio(302)).status).toBe(201);
});

test("refuses a longer recording, and names the limit", async () => {
  const { status, body } = await uploadAudio(360);
  expect(status).toBe(413);
  expect(body.error.message).toContain("MAX_VOICE_NOTE_SECONDS 300");
});

test("keeps a recording whose duration cannot be read", async () => {
  const owner = await createOwner(server);
  const truncatedAudio = createSilentAudio(1).subarray(0, 24);
  await owner.requestUpload(truncatedAudio, { kind: "audio" }).expect(201);
});
