import { getSectionRowId } from "./runRows";

// How the run's list is presented. A filter and the collapsed keys are snapshots taken when the user
// asks for them, so that answering an item never moves a card.

/** The keys of the entries that passed or do not apply, and need nothing more. */
export function listSettledKeys(runState, entries) {
  return entries
    .filter(
      (entry) =>
        ["pass", "na"].includes(runState.getResult(entry)) &&
        !runState.getEntryState(entry).blocker,
    )
    .map(({ key }) => key);
}

function selectInstance(state, section, instanceId) {
  return instanceId ? { ...state.instanceIds, [section.id]: instanceId } : state.instanceIds;
}

/** `scrollTarget` is a new object for each request, so that the same row can be requested again. */
export function reduceListState(state, action) {
  switch (action.type) {
    case "collapse":
      return { ...state, collapsedKeys: new Set([...state.collapsedKeys, ...action.keys]) };
    case "expand": {
      const expandedKeys = new Set(action.keys);
      return {
        ...state,
        collapsedKeys: new Set([...state.collapsedKeys].filter((key) => !expandedKeys.has(key))),
      };
    }
    case "selectInstance":
      return { ...state, instanceIds: selectInstance(state, action.section, action.instanceId) };
    case "setFilter":
      return { ...state, filter: action.filter, scrollTarget: { rowId: null } };
    case "showBlockers":
      return { ...state, showsBlockers: true };
    case "showSection":
      return {
        ...reduceListState(state, { ...action, type: "selectInstance" }),
        filter: null,
        scrollTarget: { rowId: getSectionRowId(action.section) },
      };
    case "showEntry": {
      const { key, section, instanceId } = action.entry;
      return {
        ...reduceListState(state, { type: "expand", keys: [key] }),
        instanceIds: selectInstance(state, section, instanceId),
        filter: state.filter?.keys.has(key) ? state.filter : null,
        scrollTarget: { rowId: key },
      };
    }
    default:
      throw new TypeError(`unknown list action type ${action.type}`);
  }
}

/**
 * Opens on `requestedKey`, else on `savedPosition`, `{ rowId, instanceIds }`, else on the first
 * unanswered entry of a run that is under way.
 */
export function createListState({ runState, entries, requestedKey, savedPosition }) {
  const state = {
    collapsedKeys: new Set(listSettledKeys(runState, entries)),
    instanceIds: savedPosition?.instanceIds ?? {},
    filter: null,
    showsBlockers: false,
    scrollTarget: { rowId: savedPosition?.rowId ?? null },
  };
  const isResuming =
    !savedPosition &&
    runState.inspection.status === "in_progress" &&
    runState.countResults(entries).answered > 0;
  const entry =
    entries.find(({ key }) => key === requestedKey) ??
    (isResuming && entries.find((candidate) => !runState.getResult(candidate)));
  return entry ? reduceListState(state, { type: "showEntry", entry }) : state;
}
