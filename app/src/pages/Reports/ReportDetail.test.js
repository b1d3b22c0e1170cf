import { act, screen, userEvent } from "@testing-library/react-native";
import { renderPage, TEST_USER } from "../../../test/renderPage";
import ReportDetail from "./ReportDetail";

const INSPECTION = {
  id: "inspection-1",
  siteId: "site-1",
  status: "completed",
  results: [],
  sectionInstances: [],
  photos: [],
  voiceNotes: [],
};
const DRAFT = {
  id: "report-1",
  sequenceNumber: 57,
  type: "inspection",
  state: "draft",
  projectId: "project-1",
  siteId: "site-1",
  inspectionId: INSPECTION.id,
  requiredSigners: [{ userId: TEST_USER.id, name: TEST_USER.name, role: "inspector" }],
  signatures: [],
  summary: {
    filters: ["Frame"],
    projectName: "Wattle Rise",
    site: null,
    outcome: "satisfactory",
    resultCounts: { pass: 27 },
    timeZone: "Australia/Sydney",
  },
};
const SIGNED = {
  ...DRAFT,
  state: "awaiting_approval",
  snapshotSha256: "abc",
  signatures: [
    { ...DRAFT.requiredSigners[0], at: "2027-01-13T23:22:00.000Z", imageUrl: "/media/signature" },
  ],
};

function renderReport(report, { blockers = [], post, ...options } = {}) {
  const get = async () => ({
    summary: report.summary,
    requiredSigners: report.requiredSigners,
    blockers,
    warnings: [],
  });
  return renderPage(ReportDetail, {
    params: { reportId: report.id },
    records: { report: [report], inspection: [INSPECTION] },
    client: { get, post },
    ...options,
  });
}

test("disables Issue and gives the reason until a manager approves", async () => {
  await renderReport(SIGNED, { role: "inspector" });

  expect(await screen.findByRole("button", { name: "Issue" })).toBeDisabled();
  expect(screen.getByText("A manager must approve this report first.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
});

test("binds an approval to the snapshot that is shown, then enables Issue", async () => {
  const approval = { name: TEST_USER.name, role: "owner", at: "2027-01-14T00:05:00.000Z" };
  const post = jest.fn(async () => ({ ...SIGNED, approverId: TEST_USER.id, approval }));
  await renderReport(SIGNED, { post });

  await userEvent.press(await screen.findByRole("button", { name: "Approve" }));

  expect(await screen.findByRole("button", { name: "Issue", disabled: false })).toBeOnTheScreen();
  expect(post).toHaveBeenCalledWith("/reports/report-1/approve", { snapshotSha256: "abc" });
});

test("lists the server's blockers and disables submission", async () => {
  await renderReport(DRAFT, { blockers: [{ reason: "photos_not_uploaded", count: 1 }] });

  expect(await screen.findByText("1 photo has not uploaded yet.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Lock and sign" })).toBeDisabled();
});

test("disables submission while the phone has unsent work in scope", async () => {
  const { workspace } = await renderReport(DRAFT);

  await act(() =>
    workspace.createRecord("defect", {
      siteId: "site-1",
      inspectionId: INSPECTION.id,
      title: "Straps missing",
    }),
  );

  expect(await screen.findByText("1 change on this phone has not synced yet.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Lock and sign" })).toBeDisabled();
});
