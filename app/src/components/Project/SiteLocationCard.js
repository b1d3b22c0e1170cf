import { formatCoordinates, hasCoordinates, isInAustralia } from "@stringline/domain/coordinates";
import { AUSTRALIAN_TIME_ZONES } from "@stringline/domain/timeZones";
import { useDirections } from "../../hooks/useDirections";
import MapPreview from "../Map/MapPreview";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DetailGrid from "../ui/DetailGrid";

export default function SiteLocationCard({ site }) {
  const coordinatesText = hasCoordinates(site) && formatCoordinates(site);
  const openDirections = useDirections(site);
  const zoneLabel = AUSTRALIAN_TIME_ZONES.find(({ timeZone }) => timeZone === site.timeZone)?.label;
  return (
    <Card gap="lg">
      {coordinatesText && isInAustralia(site) && <MapPreview coordinates={site} />}
      <DetailGrid
        details={[
          { label: "Address", value: site.address, isWide: true },
          { label: "Access notes", value: site.accessNotes, isWide: true },
          {
            label: "Coordinates",
            value: coordinatesText || "Set at the first inspection",
            isWide: true,
          },
          { label: "Time zone", value: zoneLabel ?? site.timeZone, isWide: true },
        ]}
      />
      <Button
        variant="secondary"
        icon="navigate-outline"
        label="Directions"
        onPress={openDirections}
      />
    </Card>
  );
}
