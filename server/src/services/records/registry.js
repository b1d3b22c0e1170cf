import { z } from "zod";
import { importModules } from "../../importModules.js";

// A topic under services/ joins the feed and the write path by file name, without editing a list:
//   *RecordType.js  default-exports a record type, or an array of them
//   *OpHandler.js   default-exports an op handler, or an array of them
//   *Listener.js    default-exports a change listener, or an array of them
// docs/architecture.md describes the three interfaces.

let registry;

async function importDefinitions(pattern) {
  return (await importModules(pattern)).flatMap((module) => module.default);
}

/** Must resolve before a getter is called. The imports are deferred because they import this module. */
export async function loadRegistry() {
  const recordTypes = await importDefinitions("services/*/*RecordType.js");
  const opHandlers = await importDefinitions("services/*/*OpHandler.js");
  registry = {
    recordTypes: new Map(recordTypes.map((recordType) => [recordType.entity, recordType])),
    opHandlers: new Map(
      opHandlers.map((handler) => [
        handler.entity,
        { ...handler, payloadSchema: z.compile(handler.payloadSchema) },
      ]),
    ),
    changeListeners: await importDefinitions("services/*/*Listener.js"),
  };
}

export function getRecordType(entity) {
  return registry.recordTypes.get(entity);
}

/** The record types that the feed sends, in ascending feedOrder. */
export function listFeedRecordTypes() {
  return [...registry.recordTypes.values()]
    .filter(({ feedOrder }) => feedOrder !== undefined)
    .sort((left, right) => left.feedOrder - right.feedOrder);
}

export function getOpHandler(entity) {
  return registry.opHandlers.get(entity);
}

export function listOpEntities() {
  return [...registry.opHandlers.keys()];
}

export function listChangeListeners() {
  return registry.changeListeners;
}
