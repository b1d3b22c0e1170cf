import { formatAbn, isValidAbn } from "./abn.js";
import { getCertificateBlocker } from "./certificateRules.js";
import { getDefaultPerms } from "./permissions.js";
import { canApproveReports, getIssueGate } from "./reportRules.js";

const SIGNED_REPORT = {
  state: "awaiting_approval",
  requiredSigners: [{ userId: "mei" }],
  signatures: [{ userId: "mei" }],
  approverId: null,
};

test.each([
  ["not_submitted", { state: "draft" }],
  ["not_submitted", { state: "rejected", approverId: "priya" }],
  ["signature_missing", { state: "awaiting_signature", signatures: [{ userId: null }] }],
  ["approval_missing", {}],
  [null, { approverId: "priya" }],
])("getIssueGate returns %s for %j", (expectedGate, overrides) => {
  expect(getIssueGate({ ...SIGNED_REPORT, ...overrides })).toBe(expectedGate);
});

test("approval needs both the manager role and viewReports", () => {
  expect(canApproveReports({ role: "manager", perms: getDefaultPerms("manager") })).toBe(true);
  expect(canApproveReports({ role: "manager", perms: { viewReports: false } })).toBe(false);
  expect(canApproveReports({ role: "staff", perms: { viewReports: true } })).toBe(false);
});

describe("getCertificateBlocker", () => {
  const createInspection = (result, outcome) => ({
    status: "completed",
    outcome,
    sectionInstances: [],
    results: [{ itemId: "bracing", result }],
  });
  const passed = createInspection("pass", "satisfactory");

  test.each([
    ["failure_unresolved", createInspection("fail", "not_satisfactory")],
    ["not_satisfactory", createInspection("monitor", "not_satisfactory")],
  ])("returns %s until a satisfactory re-inspection", (reason, inspection) => {
    expect(getCertificateBlocker({ inspection, defects: [], reinspections: [] })).toMatchObject({
      reason,
    });
    expect(getCertificateBlocker({ inspection, defects: [], reinspections: [passed] })).toBeNull();
  });
});

test.each([
  ["11223491505", true],
  ["11223493504", false],
  ["1122349150", false],
])("isValidAbn(%s) is %s", (digits, expected) => {
  expect(isValidAbn(digits)).toBe(expected);
});

test("formatAbn groups digits 2-3-3-3", () => {
  expect(formatAbn("11223491505")).toBe("11 223 491 505");
});
