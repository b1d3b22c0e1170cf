import { randomUUID } from "node:crypto";
import { z } from "zod";
import { createOpenApiDocument } from "../../src/http/openApi.js";
import { routes } from "../../src/http/routes.js";
import { getOpHandler } from "../../src/services/records/registry.js";

// Builds well-formed requests from the API's own schemas, so that a new route or op entity joins
// the tests that use this module. CI checks that the document equals openapi.json.

const openApiDocument = createOpenApiDocument(routes);

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    path,
    method,
    access: operation["x-access"],
    title: `${method.toUpperCase()} ${path}`,
  })),
);

const ENTITY_ALIASES = {
  inspector: "user",
  member: "membership",
  photo: "attachment",
  voicenote: "attachment",
  itemresult: "inspection",
  defecttransition: "defect",
  defectcomment: "defect",
};
const STRINGS_BY_FORMAT = {
  "date-time": "2027-01-12T00:00:00.000Z",
  date: "2027-01-12",
  email: "sample@example.com",
  sha256_hex: "0".repeat(64),
};
const STRINGS_BY_NAME = {
  timeZone: "Australia/Sydney",
  colour: "#0F5E66",
  email: "sample@example.com",
  sha256: "0".repeat(64),
};

/** Returns a function from a name such as "siteId" or "sites" to the id of such a record of `orgId`. */
export async function loadIdLookup({ dependencies: { dataSource } }, orgId) {
  const idsByName = new Map([
    ["organisation", orgId],
    ["org", orgId],
  ]);
  for (const metadata of listOrganisationTables(dataSource).filter((table) =>
    table.findColumnWithPropertyName("id"),
  )) {
    const [row] = await dataSource.query(
      `SELECT id FROM ${metadata.tableName} WHERE org_id = $1 ORDER BY ctid DESC LIMIT 1`,
      [orgId],
    );
    if (row) idsByName.set(metadata.name.toLowerCase(), row.id);
  }
  idsByName.set(
    "user",
    (await dataSource.manager.findOneBy("membership", { orgId, role: "owner" })).userId,
  );
  return function findId(name) {
    const noun = name
      .toLowerCase()
      .replace(/-/g, "")
      .replace(/(ids?|s)$/, "");
    const entity =
      ENTITY_ALIASES[noun] ?? [...idsByName.keys()].find((entityName) => noun.endsWith(entityName));
    return idsByName.get(entity) ?? randomUUID();
  };
}

export function listOrganisationTables(dataSource) {
  return dataSource.entityMetadatas.filter((metadata) =>
    metadata.findColumnWithPropertyName("orgId"),
  );
}

/** Returns a digest of each table's rows of one organisation. The sync counter moves on any write attempt. */
export async function digestOrganisation(
  { dependencies: { dataSource } },
  orgId,
  excludedTables = [],
) {
  const digestRows = (tableName, column) =>
    `(SELECT md5(string_agg(entry::text, '' ORDER BY entry::text)) FROM ${tableName} entry WHERE ${column} = $1) AS ${tableName}`;
  const tableNames = listOrganisationTables(dataSource)
    .map(({ tableName }) => tableName)
    .filter((tableName) => !excludedTables.includes(tableName));
  const [digests] = await dataSource.query(
    `SELECT ${[digestRows("organisations", "id"), ...tableNames.map((tableName) => digestRows(tableName, "org_id"))]}`,
    [orgId],
  );
  return digests;
}

function createSampleString(schema, name, findId) {
  if (schema.format === "uuid" || /Id$/.test(name))
    return name === "itemId" ? "bracing" : findId(name);
  if (name === "ownerRef") return `defect:${findId("defect")}`;
  if (/Url$/.test(name)) return `/media/${findId("media")}`;
  return (
    STRINGS_BY_FORMAT[schema.format] ??
    STRINGS_BY_NAME[name] ??
    "sample-text-of-some-length".slice(0, schema.maxLength)
  );
}

/** Returns a value for a JSON schema. With `isComplete`, optional properties are filled too. */
function createSample(schema, name, options) {
  if (schema.$ref)
    return createSample(
      openApiDocument.components.schemas[schema.$ref.split("/").at(-1)],
      name,
      options,
    );
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives) return createSample(alternatives[0], name, options);
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  const type = [schema.type].flat()[0];
  if (type === "string") return createSampleString(schema, name, options.findId);
  if (type === "integer" || type === "number")
    return Math.min(Math.max(schema.minimum ?? 1, 1), schema.maximum ?? 1);
  if (type === "boolean") return false;
  if (type === "array")
    return Array.from({ length: schema.minItems ?? 1 }, () =>
      createSample(schema.items, name, options),
    );
  const properties = Object.entries(schema.properties ?? {}).filter(
    ([key, property]) => !property.not && (options.isComplete || schema.required?.includes(key)),
  );
  return Object.fromEntries(
    properties.map(([key, property]) => [key, createSample(property, key, options)]),
  );
}

export function createSamplePayload(entity, options) {
  const { payloadSchema } = getOpHandler(entity);
  return payloadSchema
    ? createSample(z.toJSONSchema(payloadSchema, { io: "input", unrepresentable: "any" }), entity, {
        isComplete: true,
        ...options,
      })
    : {};
}

/** Returns `{ params, query, body }` for `operation`. */
export function createSampleInput({ path, parameters = [], requestBody }, options) {
  const resourceName =
    path.split("/").findLast((segment, index, segments) => segments[index + 1] === "{id}") ??
    path.split("/")[1];
  const sampleOptions = {
    ...options,
    findId: (name) => options.findId(name === "id" ? resourceName : name),
  };
  const sampleParameters = (location) =>
    Object.fromEntries(
      parameters
        .filter(
          (parameter) =>
            parameter.in === location &&
            !["cursor", "since"].includes(parameter.name) &&
            (parameter.required || options.isComplete),
        )
        .map(({ name, schema }) => [name, createSample(schema, name, sampleOptions)]),
    );
  const [content] = Object.values(requestBody?.content ?? {});
  return {
    params: sampleParameters("path"),
    query: sampleParameters("query"),
    body: content && createSample(content.schema, "body", sampleOptions),
  };
}

/** Returns the supertest request of `client` for `operation`. Redirects are not followed. */
export function sendOperation(client, operation, { params, query, body }) {
  const path = operation.path.replace(/\{(\w+)\}/g, (match, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const request = client.request(operation.method, path).query(query).buffer(true);
  if (!operation.requestBody) return request;
  if (operation.requestBody.content["application/json"])
    return request.type("json").send(JSON.stringify(body));
  const { file, ...fields } = Object(body);
  for (const [name, value] of Object.entries(fields)) request.field(name || "empty", String(value));
  return request.attach("file", Buffer.from(String(file)), "upload.csv");
}
