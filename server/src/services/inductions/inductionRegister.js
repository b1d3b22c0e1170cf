import { compareValues } from "@stringline/domain/collections";
import { RecordSet } from "../records/RecordSet.js";
import { getBranding, renderPdfFile } from "../reports/renderPdfFile.js";

/** Returns a temporary PDF of the site's inductions that have attendees, oldest first. */
export async function renderInductionRegister(context, siteId) {
  const recordSet = new RecordSet(context);
  await recordSet.load("site", [siteId]);
  const site = recordSet.require("site", siteId);
  const [project] = await recordSet.load("project", [site.projectId]);
  await recordSet.loadBy("induction", "siteId", [siteId]);
  const inductions = recordSet
    .listAll("induction")
    .filter(({ attendees }) => attendees.length > 0)
    .sort((left, right) => compareValues(left.heldAt, right.heldAt));
  const branding = getBranding(context.organisation);
  const signatureUrls = inductions.flatMap(({ attendees }) =>
    attendees.map(({ signatureUrl }) => signatureUrl),
  );
  return renderPdfFile(context, {
    layout: "inductionRegister",
    data: { branding, project, site, inductions, createdAt: context.clock.now().toISOString() },
    imageUrls: [branding.logoUrl, ...signatureUrls],
  });
}
