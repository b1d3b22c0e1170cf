import { isDeepStrictEqual } from "node:util";
import {
  CROP_ASPECT_RATIO,
  findPinnedPage,
  formatPlanTitle,
  getCropRegion,
} from "@stringline/domain/documents";
import { getMediaId } from "@stringline/domain/ownerRef";
import sharp from "sharp";
import { createGeneratedMedia } from "../media/generatedMedia.js";
import { RecordSet } from "../records/RecordSet.js";
import { createSystemContext, runWriteBatch } from "../records/runWriteBatch.js";
import { storeImage } from "./planImages.js";

export const CROP_PLAN_JOB = "crop-plan";

const CROP_WIDTH_PX = 1200;
const CROP_HEIGHT_PX = CROP_WIDTH_PX / CROP_ASPECT_RATIO;
const PIN_COLOUR = "#DC2626";

export function needsCrop({ deleted, planPosition }) {
  return !deleted && Boolean(planPosition) && !planPosition.cropUrl;
}

export function enqueueCrop(batch, defect) {
  batch.enqueueJob(CROP_PLAN_JOB, { orgId: batch.orgId, defectId: defect.id });
}

/** Covers the defects that were pinned to `document` before it had been rendered. */
export async function enqueueMissingCrops(batch, document) {
  const defects = await batch
    .createQuery("defect")
    .andWhere("record.projectId = :projectId", document)
    .andWhere("record.planPosition @> :position", {
      position: JSON.stringify({ documentId: document.id }),
    })
    .getMany();
  for (const defect of defects.filter(needsCrop)) enqueueCrop(batch, defect);
}

/** The ring still marks the spot when the pin is cut off by the top of the page. */
function drawPin({ x, y }) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${CROP_WIDTH_PX}" height="${CROP_HEIGHT_PX}">
    <g transform="translate(${x * CROP_WIDTH_PX} ${y * CROP_HEIGHT_PX}) scale(3)">
      <circle r="14" fill="${PIN_COLOUR}" fill-opacity="0.15" stroke="${PIN_COLOUR}" stroke-width="1.5"/>
      <path d="M0 0C-6-10-17-17-17-28a17 17 0 0 1 34 0C17-17 6-10 0 0Z" fill="${PIN_COLOUR}" stroke="#FFFFFF" stroke-width="2"/>
      <circle cy="-28" r="6" fill="#FFFFFF"/>
    </g></svg>`);
}

/**
 * Adds `cropUrl` and `planTitle` to a defect's planPosition. The crop is referenced by the defect
 * alone, so its contractor can read it but not the plan.
 */
export async function cropPlanForDefect(dependencies, { orgId, defectId }) {
  const context = await createSystemContext(dependencies, orgId);
  if (!context) return;
  const recordSet = new RecordSet(context);
  const [defect] = await recordSet.load("defect", [defectId]);
  if (!defect || !needsCrop(defect)) return;
  const { planPosition } = defect;
  const [document] = await recordSet.load("document", [planPosition.documentId]);
  const { version, page } = findPinnedPage(document, planPosition);
  if (!page || document.deleted || document.projectId !== defect.projectId) return;

  const [pageMedia] = await recordSet.load("media", [getMediaId(page.url)]);
  const { region, pin } = getCropRegion(page, planPosition);
  const crop = sharp(context.mediaStore.getPath(pageMedia))
    .extract(region)
    .resize(CROP_WIDTH_PX, CROP_HEIGHT_PX, { fit: "fill" })
    .composite([{ input: drawPin(pin) }])
    .jpeg({ quality: 85 });
  const image = await storeImage(context, crop);

  async function saveCrop(batch) {
    const [current] = await batch.load("defect", [defectId]);
    if (!isDeepStrictEqual(current.planPosition, planPosition)) return;
    createGeneratedMedia(batch, image.media, { entity: "defect", id: defectId });
    const planTitle = formatPlanTitle(document, version, planPosition.page);
    batch.update("defect", defectId, {
      planPosition: { ...planPosition, cropUrl: image.url, planTitle },
    });
  }
  await runWriteBatch(context, saveCrop, { allowLapsed: true });
}
