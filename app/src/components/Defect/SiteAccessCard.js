import { useDirections } from "../../hooks/useDirections";
import ListCard from "../ui/ListCard";
import ListRow from "../ui/ListRow";

/** How a contractor finds the site and gets in. */
export default function SiteAccessCard({ site }) {
  const openDirections = useDirections(site);
  return (
    <ListCard>
      <ListRow
        icon="navigate-outline"
        title="Get directions"
        subtitle={site.address}
        onPress={openDirections}
      />
      {site.accessNotes ? (
        <ListRow icon="key-outline" tone="grey" title="Site access" subtitle={site.accessNotes} />
      ) : null}
    </ListCard>
  );
}
