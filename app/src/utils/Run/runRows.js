import { listSectionInstances } from "@stringline/domain/checklist";
import { groupBy } from "@stringline/domain/collections";

export function getSectionRowId(section) {
  return `section/${section.id ?? section.items[0]?.id}`;
}

/** "Circuit" */
export function getInstanceLabel(section) {
  return section.instanceLabel || "Area";
}

/** Groups entries by section, and by instance in a repeatable one: `{ id, title, entries }`. */
export function listEntryGroups(entries) {
  const groups = groupBy(entries, ({ section, instance }) => instance ?? section);
  return [...groups.values()].map((groupEntries) => {
    const [{ key, section, instance }] = groupEntries;
    return {
      id: `group/${key}`,
      title: instance?.name ?? section.title,
      section,
      instance,
      entries: groupEntries,
    };
  });
}

function createEntryRow(entry, isCollapsed = false) {
  return { id: entry.key, type: isCollapsed ? "collapsedEntry" : "entry", entry };
}

/** One instance shows at a time; its collapsed entries are listed inside its card. */
function listRepeatableRows(section, sectionEntries, inspection, listState) {
  const entriesByInstanceId = groupBy(sectionEntries, (entry) => entry.instanceId);
  const instances = listSectionInstances(inspection, section).filter(({ id }) =>
    entriesByInstanceId.has(id),
  );
  const instance =
    instances.find(({ id }) => id === listState.instanceIds[section.id]) ?? instances[0];
  const entries = entriesByInstanceId.get(instance?.id) ?? [];
  const isCollapsed = ({ key }) => listState.collapsedKeys.has(key);
  const shared = { section, instances, instance, entries, entriesByInstanceId };
  return [
    { id: getSectionRowId(section), type: "section", title: section.title, entries },
    {
      id: `instances/${section.id}`,
      type: "instances",
      ...shared,
      collapsedEntries: entries.filter(isCollapsed),
    },
    ...entries.filter((entry) => !isCollapsed(entry)).map((entry) => createEntryRow(entry)),
    ...(instance ? [{ id: `next/${section.id}`, type: "nextInstance", ...shared }] : []),
  ];
}

function listFilteredRows(entries, { keys }) {
  const groups = listEntryGroups(entries.filter(({ key }) => keys.has(key)));
  return groups.flatMap((group) => [
    { ...group, type: "section" },
    ...group.entries.map((entry) => createEntryRow(entry)),
  ]);
}

/** Flattens a run into list rows. They hold no result, so answering an item leaves them unchanged. */
export function listRunRows({ template, inspection, entries, listState }) {
  if (listState.filter) return listFilteredRows(entries, listState.filter);
  const entriesBySection = groupBy(entries, (entry) => entry.section);
  const sectionRows = template.sections.flatMap((section) => {
    const sectionEntries = entriesBySection.get(section) ?? [];
    const acceptsInstances = section.repeatable && !inspection.includedEntryKeys;
    if (sectionEntries.length === 0 && !acceptsInstances) return [];
    if (section.repeatable)
      return listRepeatableRows(section, sectionEntries, inspection, listState);
    return [
      {
        id: getSectionRowId(section),
        type: "section",
        title: section.title,
        entries: sectionEntries,
      },
      ...sectionEntries.map((entry) =>
        createEntryRow(entry, listState.collapsedKeys.has(entry.key)),
      ),
    ];
  });
  return [{ id: "overview", type: "overview" }, ...sectionRows];
}

/** Returns the first unanswered entry below `topRow`, wrapping round to the start. */
export function findNextUnanswered(runState, entries, topRow) {
  const indexOf = (entry) => entries.findIndex(({ key }) => key === entry?.key);
  const startIndex = topRow?.entry ? indexOf(topRow.entry) + 1 : indexOf(topRow?.entries?.[0]);
  const isUnanswered = (entry) => !runState.getResult(entry);
  return entries.slice(Math.max(startIndex, 0)).find(isUnanswered) ?? entries.find(isUnanswered);
}
