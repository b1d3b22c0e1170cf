import { useNavigation } from "@react-navigation/native";
import { groupBy } from "@stringline/domain/collections";
import { hasCoordinates } from "@stringline/domain/coordinates";
import { formatCount } from "@stringline/domain/labels";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useDialogs } from "../../context/DialogContext";
import { useOpenDefects } from "../../hooks/useProjects";
import { spacing } from "../../styles/tokens";
import { fitCamera } from "../../utils/Map/camera";
import { clusterSites } from "../../utils/Map/clusterSites";
import { describeOpenDefects, getDefectsTone } from "../../utils/Sites/defectSummary";
import { formatSiteLine } from "../../utils/Sites/formatSiteLine";
import AppText from "../ui/AppText";
import Pin from "./Pin";
import PinLegend from "./PinLegend";
import SiteMap from "./SiteMap";

const LEGEND_ENTRIES = [
  { tone: "red", label: "Critical or high" },
  { tone: "amber", label: "Other defects" },
  { tone: "green", label: "None open" },
];
const MAX_PIN_COUNT = 99;

/** `sites` as pins, each coloured by and numbered with its open defects. A new `fitKey` fits the view to them again. */
export default function ProjectsMap({ sites, fitKey }) {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const openDefects = useOpenDefects();
  const [camera, setCamera] = useState(null);
  const [size, setSize] = useState(null);
  const [fittedKey, setFittedKey] = useState(null);
  const locatedSites = useMemo(() => sites.filter(hasCoordinates), [sites]);
  const defectsBySiteId = useMemo(
    () => groupBy(openDefects, (defect) => defect.siteId),
    [openDefects],
  );
  const clusterZoom = Math.floor(camera?.zoom ?? 0);
  const clusters = useMemo(
    () => clusterSites(locatedSites, clusterZoom),
    [locatedSites, clusterZoom],
  );
  const listDefects = (site) => defectsBySiteId.get(site.id) ?? [];
  const unlocatedCount = sites.length - locatedSites.length;

  if (size && fittedKey !== fitKey) {
    setFittedKey(fitKey);
    setCamera(fitCamera(locatedSites, size));
  }

  async function handlePinPress(cluster) {
    const choice = await chooseOption({
      title: `${formatCount(cluster.length, "site")} here`,
      options: cluster.map((site) => ({
        value: site.id,
        label: formatSiteLine(site),
        description: describeOpenDefects(listDefects(site)),
        icon: "location-outline",
      })),
    });
    if (choice) navigation.navigate("SiteDetail", { siteId: choice.value });
  }

  const markers = clusters.map((cluster) => {
    const [{ id, lat, lng, name }] = cluster;
    const defects = cluster.flatMap(listDefects);
    const text =
      defects.length > MAX_PIN_COUNT
        ? `${MAX_PIN_COUNT}+`
        : defects.length > 0 && String(defects.length);
    return {
      key: id,
      lat,
      lng,
      label: `${cluster.length > 1 ? formatCount(cluster.length, "site") : name}: ${describeOpenDefects(defects)}`,
      element: <Pin tone={getDefectsTone(defects)} text={text} icon="checkmark" />,
      onPress: () => handlePinPress(cluster),
    };
  });

  return (
    <>
      <PinLegend entries={LEGEND_ENTRIES} />
      <SiteMap
        camera={camera}
        markers={markers}
        style={styles.map}
        onCameraChange={setCamera}
        onSizeChange={setSize}
      />
      {unlocatedCount > 0 && (
        <AppText variant="caption" colour="secondaryText" align="center" style={styles.note}>
          Not shown: {formatCount(unlocatedCount, "site")} without coordinates
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  note: { padding: spacing.xs },
});
