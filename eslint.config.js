const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const APP = "./app/src";
const SERVER = "./server/src";

/** Forbids files under `target` from importing any of `sources`. */
function forbidImports(root, target, sources) {
  return { target: `${root}/${target}`, from: sources.map((source) => `${root}/${source}`) };
}

const LAYER_ZONES = [
  {
    target: ["./app/src", "./app/index.js", SERVER, "./domain"],
    from: ["./dev", "./server/dev", "./server/test", "./e2e"],
  },
  { target: "./domain", from: ["./app", "./server"] },
  { target: APP, from: "./server" },
  { target: SERVER, from: "./app" },
  ...["components", "hooks", "context"].map((layer) => forbidImports(APP, layer, ["pages"])),
  forbidImports(APP, "sync", ["pages", "components", "hooks", "context", "gateways"]),
  ...["database", "api"].map((layer) =>
    forbidImports(APP, layer, ["pages", "components", "hooks", "context", "sync"]),
  ),
  forbidImports(SERVER, "services", ["controllers", "jobs", "http", "middleware"]),
  ...["entities", "integrations", "pdf"].map((layer) =>
    forbidImports(SERVER, layer, ["controllers", "jobs", "services"]),
  ),
];

module.exports = [
  { ignores: ["**/dist/", "**/.expo/", "**/.data/", "test-results/", "app/src/api/schema.d.ts"] },
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "import/named": "error",
      "import/no-restricted-paths": ["error", { zones: LAYER_ZONES }],
      // The resolver does not read "exports" maps; the bundler and Node check package imports.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-empty": "error",
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import by subpath; the index loads every function." },
      ],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["app/src/**/*.js"],
    ignores: ["app/src/styles/**", "**/*.test.js"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/^#[0-9a-fA-F]{3,8}$/]", message: "Use a colour from styles/." },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Browser stand-ins belong in dev/.",
        },
      ],
    },
  },
  {
    files: ["server/src/**/*.js"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.property.name='manager'][property.name=/^(save|remove|transaction)$/]",
          message: "TypeORM would commit the write queue's transaction, which it did not start.",
        },
      ],
    },
  },
  {
    files: ["server/**", "e2e/**", "benchmarks/**", "**/*.mjs", "**/*.config.js", "app/plugins/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["app/**/*.test.js", "domain/**/*.test.js", "app/test/**"],
    languageOptions: { globals: globals.jest },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ["e2e/**"], rules: { "no-empty-pattern": "off" } },
];
