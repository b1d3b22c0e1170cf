/** Pages past this count are not rendered; the original file still holds them. */
export const MAX_PLAN_PAGES = 60;

/** The width of a plan crop, as a fraction of the longest edge of its page. */
const CROP_WIDTH_FRACTION = 0.3;
export const CROP_ASPECT_RATIO = 1.5;

export function getLatestVersion(document) {
  return document.versions.at(-1);
}

/** Appends each of `newVersions` whose id is new, numbered in order. `event` is `{ uploadedBy, at }`. */
export function appendVersions(versions, newVersions, event) {
  return newVersions.reduce(
    (current, version) =>
      current.some(({ id }) => id === version.id)
        ? current
        : [
            ...current,
            { ...version, ...event, n: current.length + 1, uploaded: false, rendering: null },
          ],
    versions,
  );
}

/** Returns `{ url, thumbnailUrl, width, height }` for each rendered page of a version. */
export function listPlanPages(version) {
  return version?.rendering?.pages ?? [];
}

/** Returns `{ version, page }` for a defect's `planPosition`; either may be undefined. */
export function findPinnedPage(document, planPosition) {
  const version = document?.versions.find(({ id }) => id === planPosition.versionId);
  return { version, page: listPlanPages(version)[planPosition.page - 1] };
}

/** "Ground floor plan, version 2, page 3". The page is named only when there are several. */
export function formatPlanTitle(document, version, pageNumber) {
  const pageText = listPlanPages(version).length > 1 ? `, page ${pageNumber}` : "";
  return `${document.title}, version ${version.n}${pageText}`;
}

/**
 * Returns the pixel `region` of `page` around a pin, kept inside the page, and the `pin` as fractions
 * of that region.
 */
export function getCropRegion(page, { x, y }) {
  const idealWidth = Math.max(page.width, page.height) * CROP_WIDTH_FRACTION;
  const width = Math.max(
    1,
    Math.floor(Math.min(idealWidth, page.width, page.height * CROP_ASPECT_RATIO)),
  );
  const height = Math.max(1, Math.floor(width / CROP_ASPECT_RATIO));
  const getStart = (fraction, length, pageLength) =>
    Math.round(Math.max(0, Math.min(pageLength - length, fraction * pageLength - length / 2)));
  const [left, top] = [getStart(x, width, page.width), getStart(y, height, page.height)];
  return {
    region: { left, top, width, height },
    pin: { x: (x * page.width - left) / width, y: (y * page.height - top) / height },
  };
}
