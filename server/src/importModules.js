import { globSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

/** Imports each module whose path under src/ matches `pattern`, in path order. */
export async function importModules(pattern) {
  const paths = globSync(pattern, { cwd: import.meta.dirname, exclude: ["**/*.test.js"] }).sort();
  const modules = [];
  for (const path of paths)
    modules.push(await import(pathToFileURL(join(import.meta.dirname, path)).href));
  return modules;
}
