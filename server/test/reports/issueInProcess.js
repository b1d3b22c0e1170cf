// Runs one issue job in a process of its own, so that a test can kill it mid-render.
import { createDependencies } from "../../src/dependencies.js";
import { issueReport } from "../../src/services/reports/reportIssue.js";

const { config, data } = JSON.parse(process.argv[2]);
const dependencies = await createDependencies(config);
const { mediaStore } = dependencies;

function announceRender(pdfStream) {
  process.send("rendering");
  return mediaStore.writeTemporaryFile(pdfStream);
}

await issueReport(
  { ...dependencies, mediaStore: { ...mediaStore, writeTemporaryFile: announceRender } },
  data,
  { isLastAttempt: false },
);
