import { getWorldSize, projectCoordinates } from "@stringline/domain/mapProjection";

const CLUSTER_RADIUS = 44;

/** Groups the sites whose pins would overlap at `zoom`. A cluster is at its first site. */
export function clusterSites(sites, zoom) {
  const radius = CLUSTER_RADIUS / getWorldSize(zoom);
  const clusters = [];
  for (const site of sites) {
    const point = projectCoordinates(site);
    const cluster = clusters.find(
      (other) => Math.hypot(other.point.x - point.x, other.point.y - point.y) < radius,
    );
    if (cluster) cluster.sites.push(site);
    else clusters.push({ point, sites: [site] });
  }
  return clusters.map((cluster) => cluster.sites);
}
