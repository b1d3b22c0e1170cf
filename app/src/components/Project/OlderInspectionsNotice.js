import Notice from "../ui/Notice";

/** Says when a project's older inspections could not be paged in. `query` is from useProjectInspections. */
export default function OlderInspectionsNotice({ query, style }) {
  if (!query.error) return null;
  return (
    <Notice
      tone="amber"
      message="Inspections completed more than 14 days ago may be missing until you're back online."
      action={{ label: "Try again", onPress: query.refetch }}
      style={style}
    />
  );
}
