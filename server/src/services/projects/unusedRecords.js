import { canMaintainProjects } from "@stringline/domain/permissions";
import { ApiError, assertAllowed, createNotFoundError } from "../../errors.js";

/** What else belongs to a project does so through one of its sites. */
const DEPENDENT_ENTITIES = {
  project: ["site", "document", "report"],
  site: ["inspection", "defect", "induction", "report"],
};

/** Loads what deleteUnusedRecord needs for the deletes among `ops`. `entity` is "project" or "site". */
export async function loadDependents(batch, entity, ops) {
  const ids = ops.filter(({ op }) => op === "delete").map(({ recordId }) => recordId);
  await batch.loadAll(
    DEPENDENT_ENTITIES[entity].map((name) => ({
      entity: name,
      property: `${entity}Id`,
      values: ids,
    })),
  );
}

/** A project or site that other records refer to can only be archived. */
export function deleteUnusedRecord(batch, entity, id) {
  assertAllowed(canMaintainProjects(batch.membership), `delete a ${entity}`);
  if (!batch.get(entity, id)) throw createNotFoundError(entity, id);
  const dependentEntity = DEPENDENT_ENTITIES[entity].find(
    (name) => batch.listBy(name, `${entity}Id`, id).length > 0,
  );
  if (dependentEntity)
    throw new ApiError(
      "record_in_use",
      `${entity} ${id} has ${dependentEntity} records; set archived instead`,
    );
  batch.delete(entity, id);
}
