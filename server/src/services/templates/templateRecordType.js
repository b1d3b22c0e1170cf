/** A template can hold 2,000 items, so a page holds few of them. */
const FEED_PAGE_SIZE = 20;

const templateVersionRecordType = {
  entity: "templateVersion",
  // Before "template", so that a phone holds a superseded version before its successor arrives.
  feedOrder: 30,
  feedPageSize: FEED_PAGE_SIZE,
  firstPullCondition: `record.createdAt > :cutoff OR EXISTS (
    SELECT FROM inspections
    WHERE inspections.org_id = record.orgId AND inspections.template_id = record.templateId
      AND inspections.template_version = record.version
      AND (inspections.status IN ('scheduled', 'in_progress') OR inspections.updated_at > :cutoff)
  )`,
};

const templateRecordType = {
  entity: "template",
  feedOrder: 31,
  feedPageSize: FEED_PAGE_SIZE,
  serialize: (recordSet, templates) =>
    templates.map((template) => ({ ...template, builtIn: false })),
};

export default [templateVersionRecordType, templateRecordType];
