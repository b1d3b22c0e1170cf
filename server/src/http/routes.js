import { importModules } from "../importModules.js";

/**
 * Every route of every controllers/*Controller.js module. One definition serves Express and
 * openapi.json:
 *
 *   method, path, summary  `path` uses the OpenAPI form, /defects/{id}
 *   access                 see authenticate(); the default is "member"
 *   params, query, body    zod schemas; without `params`, each path parameter is a UUID
 *   maxFileBytes           makes the body multipart, with the field "file"
 *   status, response       the success status (default 200, or 204 without content) and its schema
 *   contentType            in place of `response`, when `handle` writes the response itself
 *   handle({ context, params, query, body, file, request, response })
 */
export const routes = (await importModules("controllers/*Controller.js"))
  .flatMap((module) => module.default)
  .map((route) => ({
    access: "member",
    status: route.response || route.contentType ? 200 : 204,
    ...route,
  }))
  // A literal segment sorts before a parameter, so /defects/export precedes /defects/{id}.
  .sort((left, right) => (left.path < right.path ? -1 : Number(left.path > right.path)));
