import { CONTRACTOR_SITE_PROPERTIES } from "./defectRecordType.js";

/** Sends a changed site's assigned defects through the feed again, since they carry its details. */
export default {
  entity: "site",
  async handleChanges(batch, changes) {
    const siteIds = changes
      .filter(
        ({ before, after }) =>
          before && CONTRACTOR_SITE_PROPERTIES.some((name) => before[name] !== after[name]),
      )
      .map(({ after }) => after.id);
    if (siteIds.length === 0) return;
    const defects = await batch
      .createQuery("defect")
      .andWhere("record.siteId = ANY(:siteIds) AND record.contractorMembershipId IS NOT NULL", {
        siteIds,
      })
      .andWhere("record.status <> 'closed' AND NOT record.deleted")
      .getMany();
    batch.addLoaded("defect", defects);
    for (const { id } of defects) batch.update("defect", id);
  },
};
