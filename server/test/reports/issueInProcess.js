// Runs one issue job in a process of its own, for a test to kill once the PDF starts to be written.
import { createDependencies } from "../../src/dependencies.js";
import { issueReport } from "../../src/services/reports/reportIssue.js";

const { config, data } = JSON.parse(process.argv[2]);
const dependencies = await createDependencies(config);
// It never commits, so the test does not depend on how soon the signal arrives.
const mediaStore = { ...dependencies.mediaStore, commitFile: () => new Promise(() => {}) };

await issueReport({ ...dependencies, mediaStore }, data, { isLastAttempt: false });
