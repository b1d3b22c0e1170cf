import { drawSitePhoto } from "../../server/dev/sitePhotos.js";
import {
  createMember,
  createOwner,
  scheduleInspection,
  startInspection,
} from "../../server/test/support/factories.js";
import { expect } from "./fixtures.js";
import { tapOnItem } from "./runSteps.js";

/** Opens a started Frame inspection and adds `jpeg` to item 1. Returns `{ phone, owner, inspectionId }`. */
export async function openRunWithPhoto({ openPhone, server }, jpeg) {
  const owner = await createOwner(server);
  const inspector = await createMember(owner, "inspector");
  const inspectionId = await scheduleInspection(owner, {
    inspectorId: inspector.user.id,
    scheduledStart: server.clock.now().toISOString(),
  });
  await startInspection(inspector, inspectionId, {
    gpsLat: -33.6421,
    gpsLng: 150.8964,
    gpsAccuracyM: 6,
  });
  const phone = await openPhone(inspector);
  await phone.tapText(/^Frame$/);
  await tapOnItem(phone, 1, /^Photo$/);
  await phone.provideFiles(
    () => phone.tapOption("Take a photo"),
    [{ name: "photo.jpg", mimeType: "image/jpeg", buffer: jpeg ?? (await drawSitePhoto()) }],
  );
  await expect(phone.getControl("Photo 1")).toBeVisible();
  return { phone, owner, inspectionId };
}

export async function openMarkupEditor(phone) {
  await phone.tap("Photo 1");
  await phone.tap("Mark up");
  await expect(phone.getControl("Save markup")).toBeEnabled();
}

export async function drawShape(phone, toolLabel, points) {
  await phone.tap(toolLabel, "radio");
  await phone.draw("Photo to mark up", points);
}
