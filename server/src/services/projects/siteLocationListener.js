import { MAX_GPS_ACCURACY_M } from "@stringline/domain/limits";

function hasAccurateLocation({ gpsLat, gpsAccuracyM }) {
  return gpsLat !== null && gpsAccuracyM !== null && gpsAccuracyM <= MAX_GPS_ACCURACY_M;
}

/** Fills a site's empty coordinates from its first accurate inspection location. */
export default {
  entity: "inspection",
  async handleChanges(batch, changes) {
    const inspections = changes
      .filter(
        ({ before, after }) =>
          hasAccurateLocation(after) && !(before && hasAccurateLocation(before)),
      )
      .map(({ after }) => after);
    await batch.load(
      "site",
      inspections.map(({ siteId }) => siteId),
    );
    for (const { siteId, gpsLat, gpsLng } of inspections) {
      if (batch.get("site", siteId).lat === null)
        batch.update("site", siteId, { lat: gpsLat, lng: gpsLng });
    }
  },
};
