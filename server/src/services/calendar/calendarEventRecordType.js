export default {
  entity: "calendarEvent",
  feedOrder: 42,
  firstPullCondition: `record.updatedAt > :cutoff OR EXISTS (
    SELECT FROM inspections
    WHERE inspections.org_id = record.orgId AND inspections.id = record.inspectionId AND inspections.status = 'scheduled'
  )`,
  serialize: (recordSet, calendarEvents) =>
    calendarEvents.map(({ idempotencyKey, revision, ...calendarEvent }) => calendarEvent),
};
