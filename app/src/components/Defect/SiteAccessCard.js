import { useGateways } from "../../context/GatewayContext";
import { useAction } from "../../hooks/useAction";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/** How a contractor finds the site and gets in. */
export default function SiteAccessCard({ site }) {
  const { browser } = useGateways();
  const [openDirections] = useAction(() =>
    browser.openUrl(
      `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(site.address)}`,
    ),
  );
  return (
    <ListCard>
      <ListRow
        icon="navigate-outline"
        title={site.address}
        subtitle="Get directions"
        onPress={openDirections}
      />
      {site.accessNotes ? (
        <ListRow icon="key-outline" tone="grey" title="Site access" subtitle={site.accessNotes} />
      ) : null}
    </ListCard>
  );
}
