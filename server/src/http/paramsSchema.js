import { z } from "zod";
import { fieldSchemas } from "../validation.js";

export function getParamsSchema(route) {
  const names = [...route.path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name);
  return route.params ?? z.object(Object.fromEntries(names.map((name) => [name, fieldSchemas.id])));
}
