import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { AppState } from "react-native";
import { renderPage, TEST_USER } from "../../../test/renderPage";
import ItemHeading from "../../components/Run/ItemCard/ItemHeading";
import RunFooter from "../../components/Run/RunFooter";
import { showToast } from "../../components/ui/toasts";
import { markRejected } from "../../sync/opStates";
import InspectionCompletion from "./InspectionCompletion";
import InspectionRun from "./InspectionRun";

require("@shopify/flash-list/jestSetup");

function mockRenderCount(modulePath) {
  return { __esModule: true, default: jest.fn(jest.requireActual(modulePath).default) };
}
jest.mock("../../components/Run/ItemCard/ItemHeading", () =>
  mockRenderCount("../../components/Run/ItemCard/ItemHeading"),
);
jest.mock("../../components/Run/RunFooter", () =>
  mockRenderCount("../../components/Run/RunFooter"),
);
jest.mock("../../components/ui/toasts");

const INSPECTION_ID = "00000000-0000-4000-8000-0000000000aa";
const ITEMS = [
  { id: "noggings", text: "Noggings", risk: "low" },
  { id: "bracing", text: "Bracing", risk: "high" },
  { id: "insulation", text: "Insulation", risk: "medium", measurement: { unit: "MΩ", min: 1 } },
];

async function renderRun({
  Page = InspectionRun,
  items = ITEMS,
  inspection,
  project,
  reading,
  ...options
} = {}) {
  const rendered = await renderPage(Page, {
    params: { inspectionId: INSPECTION_ID },
    role: "inspector",
    gateways: { location: { requestReading: async () => ({ status: "granted", reading }) } },
    records: {
      project: [{ id: "project", ...project }],
      template: [
        {
          id: "template",
          name: "Frame",
          version: 2,
          hasOutcome: true,
          nccEdition: "NCC 2022",
          sections: [{ id: "walls", title: "Walls", items }],
        },
      ],
      inspection: [
        {
          id: INSPECTION_ID,
          projectId: "project",
          templateId: "template",
          templateVersion: 2,
          inspectorId: TEST_USER.id,
          status: "in_progress",
          startedAt: "2027-01-12T00:00:00.000Z",
          setupValues: {},
          sectionInstances: [],
          results: [],
          photos: [],
          voiceNotes: [],
          ...inspection,
        },
      ],
    },
    ...options,
  });
  await screen.findByText(Page === InspectionRun ? "Walls" : "Outcome");
  return {
    ...rendered,
    listOps: () => rendered.workspace.opQueue.list(),
    listResults: () => rendered.workspace.view.getRecord("inspection", INSPECTION_ID).results,
  };
}

const getCard = (number) => within(screen.getByLabelText(new RegExp(`^Item ${number}: `)));
const pressResult = (number, name) => userEvent.press(getCard(number).getByRole("radio", { name }));

async function typeNote(text) {
  await userEvent.press(getCard(1).getByRole("button", { name: "Note" }));
  await fireEvent.changeText(screen.getByLabelText("Note text"), text);
}

test("a result in a 500-item checklist renders one card and makes one storage write", async () => {
  const items = Array.from({ length: 500 }, (value, index) => ({
    id: `item-${index}`,
    text: `Check ${index}`,
    risk: "low",
  }));
  const { gateways } = await renderRun({ items });
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const setEntries = jest.spyOn(gateways.storage, "setEntries");
  ItemHeading.mockClear();
  RunFooter.mockClear();

  await pressResult(2, "Pass");

  expect(screen.getAllByText("1 of 500")).toHaveLength(2);
  expect(ItemHeading.mock.calls.map(([{ entry }]) => entry.number)).toEqual([2]);
  expect(RunFooter).not.toHaveBeenCalled();
  expect(setEntries).toHaveBeenCalledTimes(1);
});

test("starts on the phone's template version and warns of a reading past 50 m", async () => {
  const { listOps } = await renderRun({
    inspection: { status: "scheduled", templateVersion: null, startedAt: null },
    reading: { lat: -33.6, lng: 150.8, accuracyM: 120 },
  });

  expect(await screen.findByText("Location is only accurate to 120 m")).toBeOnTheScreen();
  expect(listOps().map((op) => op.payload)).toMatchObject([
    { status: "in_progress", templateVersion: 2 },
    { gpsAccuracyM: 120 },
  ]);
});

test("sends a result whole, on the version last received", async () => {
  const { listOps } = await renderRun({
    inspection: { results: [{ itemId: "noggings", result: "monitor", note: "Loose", version: 4 }] },
  });

  await pressResult(1, "Fail");

  expect(listOps()).toMatchObject([
    { baseVersion: 4, payload: { itemId: "noggings", result: "fail", note: "Loose" } },
  ]);
});

test("saves successive keystrokes as one op, keeping a result tapped meanwhile", async () => {
  const { listOps } = await renderRun();

  await typeNote("Lo");
  await fireEvent.changeText(screen.getByLabelText("Note text"), "Loose");
  await fireEvent.press(getCard(1).getByRole("radio", { name: "Fail" }));

  await waitFor(() => expect(listOps()).toHaveLength(2), { timeout: 5000 });
  expect(listOps()[1].payload).toMatchObject({ result: "fail", note: "Loose" });
});

test.each([
  ["blur", () => fireEvent(screen.getByLabelText("Note text"), "blur")],
  ["unmount", () => screen.unmount()],
  ["backgrounding", () => act(() => AppState.addEventListener.mock.lastCall[1]("background"))],
])("flushes a note on %s", async (trigger, fireTrigger) => {
  const { listResults } = await renderRun();
  await typeNote("Loose");

  await fireTrigger();

  expect(listResults()).toMatchObject([{ note: "Loose" }]);
});

test("keeps a note on screen when its storage write fails", async () => {
  const { gateways, listOps } = await renderRun();
  await typeNote("Loose");
  jest.spyOn(gateways.storage, "setEntries").mockRejectedValueOnce(new Error("disk full"));

  await fireEvent(screen.getByLabelText("Note text"), "blur");

  expect(listOps()).toEqual([]);
  expect(screen.getByLabelText("Note text")).toHaveDisplayValue("Loose");
});

test("pass the rest skips high-risk and measured items, and can be undone", async () => {
  const { listResults } = await renderRun();

  await userEvent.press(screen.getByRole("button", { name: "Actions for Walls" }));
  await userEvent.press(await screen.findByText("Pass the rest"));
  expect(listResults()).toMatchObject([{ itemId: "noggings", result: "pass" }]);

  await act(() => showToast.mock.lastCall[1].onPress());
  expect(listResults()).toMatchObject([{ result: null }]);
});

test("suggests Fail for a reading outside the limit, and asks for a note on Pass", async () => {
  await renderRun();

  await fireEvent.changeText(screen.getByLabelText("Reading"), "0,6");
  expect(screen.getByText("Below the minimum of 1 MΩ")).toBeOnTheScreen();
  expect(getCard(3).getByRole("radio", { name: "Fail, suggested" })).not.toBeChecked();

  await pressResult(3, "Pass");
  expect(screen.getByText("Add a note to say why this reading passes.")).toBeOnTheScreen();
});

test.each([
  ["another inspector's run", { inspection: { inspectorId: "other" } }],
  ["a lapsed organisation", { organisation: { plan: "lapsed" } }],
])("offers no result buttons in %s", async (title, options) => {
  await renderRun(options);

  expect(screen.queryByRole("radio")).toBeNull();
});

test("reopens the run with the reason when its completion is rejected", async () => {
  const { workspace } = await renderRun();
  const payload = {
    status: "completed",
    completedAt: "2027-01-12T01:00:00.000Z",
    outcome: "satisfactory",
  };
  const [op] = await act(() =>
    workspace.saveEdits([{ entity: "inspection", recordId: INSPECTION_ID, payload }]),
  );
  expect(screen.queryByRole("radio")).toBeNull();

  await act(() => workspace.opQueue.put([markRejected(op, { code: "outcome_blocked" })]));

  expect(screen.getByText(/The outcome can't be satisfactory/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Complete" })).toBeEnabled();
});

test("says so when the project's NCC edition differs from the checklist's", async () => {
  await renderRun({ project: { nccEdition: "NCC 2019" } });

  expect(screen.getByText(/NCC 2019/)).toBeOnTheScreen();
});

test("completion preselects no outcome and disables Satisfactory after a failure", async () => {
  const { listOps } = await renderRun({
    Page: InspectionCompletion,
    items: [ITEMS[0]],
    inspection: { results: [{ itemId: "noggings", result: "fail", note: "Loose" }] },
  });

  await userEvent.press(screen.getByRole("button", { name: "Complete inspection" }));

  expect(await screen.findByText("Choose the outcome.")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Satisfactory" })).toBeDisabled();
  expect(listOps()).toEqual([]);
});
