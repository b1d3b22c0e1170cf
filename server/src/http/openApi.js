import { z } from "zod";
import { createDocument } from "zod-openapi";
import { getParamsSchema } from "./paramsSchema.js";

const errorResponse = {
  id: "Error",
  description: "400 invalid, 401, 402 lapsed, 403, 404, 409 a rule refuses, 413, 415 or 429",
  content: {
    "application/json": {
      schema: z.object({
        error: z.object({ code: z.string(), message: z.string(), details: z.unknown() }),
      }),
    },
  },
};

const organisationHeader = z.object({ "X-Organisation-Id": z.uuid() });
const binarySchema = z.string().meta({ format: "binary" });

function createRequestBody({ body, maxFileBytes }) {
  if (maxFileBytes)
    return {
      content: {
        "multipart/form-data": { schema: (body ?? z.object({})).extend({ file: binarySchema }) },
      },
    };
  return body && { content: { "application/json": { schema: body } } };
}

function createSuccessResponse({ response, contentType }) {
  if (response)
    return { description: "Success", content: { "application/json": { schema: response } } };
  return contentType
    ? { description: "Success", content: { [contentType]: { schema: binarySchema } } }
    : { description: "Success" };
}

function createOperation(route) {
  const needsOrganisation = route.access === "member" || route.access === "anyMember";
  return {
    summary: route.summary,
    tags: [route.path.split("/")[1]],
    "x-access": route.access,
    security: route.access === "public" ? [] : [{ bearerToken: [] }],
    requestParams: {
      path: getParamsSchema(route),
      ...(route.query && { query: route.query }),
      ...(needsOrganisation && { header: organisationHeader }),
    },
    requestBody: createRequestBody(route),
    responses: { [route.status]: createSuccessResponse(route), default: errorResponse },
  };
}

export function createOpenApiDocument(routes) {
  const paths = {};
  for (const route of routes)
    paths[route.path] = { ...paths[route.path], [route.method]: createOperation(route) };
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Stringline API", version: "1.0.0" },
    components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    paths,
  });
}
