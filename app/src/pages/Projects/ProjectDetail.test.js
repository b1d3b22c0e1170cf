import { MAX_DOCUMENT_BYTES } from "@stringline/domain/limits";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import Toast from "react-native-toast-message";
import { renderPage } from "../../../test/renderPage";
import ProjectDetail from "./ProjectDetail";
import SiteForm from "./SiteForm";

const PROJECT = {
  id: "00000000-0000-4000-8000-0000000000a1",
  name: "Wattle Rise",
  reference: "WR-02",
  approvalNumbers: [],
  archived: false,
};
const SITE = {
  id: "site-1",
  projectId: PROJECT.id,
  name: "Lot 14",
  address: "8 Wattle St",
  timeZone: "Australia/Sydney",
  lat: -33.6,
  lng: 150.9,
};

function renderProject({ records, ...options }) {
  return renderPage(ProjectDetail, {
    params: { projectId: PROJECT.id },
    records: { project: [PROJECT], site: [SITE], ...records },
    ...options,
  });
}

describe("ProjectDetail", () => {
  test("counts open and overdue defects by discipline", async () => {
    const createDefect = (id, discipline, status, dueDate) => ({
      id,
      projectId: PROJECT.id,
      siteId: SITE.id,
      discipline,
      status,
      dueDate,
    });
    const defect = [
      createDefect("1", "plumbing", "open", "2020-01-01"),
      createDefect("2", "plumbing", "closed", "2020-01-01"),
      createDefect("3", "fire", "pending_review", null),
    ];

    await renderProject({ records: { defect } });

    for (const name of [
      "All disciplines, open defects: 2",
      "Plumbing, overdue defects: 1",
      "Fire, overdue defects: 0",
    ])
      expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test("says that older inspections may be missing when offline", async () => {
    await renderProject({});

    expect(await screen.findByText(/more than 14 days ago may be missing/)).toBeOnTheScreen();
  });

  test("hides editing from an inspector", async () => {
    await renderProject({ role: "inspector" });

    await userEvent.press(screen.getByRole("tab", { name: "Documents" }));

    expect(await screen.findByText("No documents yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Upload a document|Project options/ })).toBeNull();
  });

  test("refuses a file of MAX_DOCUMENT_BYTES + 1 before queueing it", async () => {
    const showToast = jest.spyOn(Toast, "show");
    const documentPicker = {
      pickDocument: async () => ({
        uri: "file:///a.pdf",
        fileName: "a.pdf",
        sizeBytes: MAX_DOCUMENT_BYTES + 1,
      }),
    };
    const { workspace } = await renderProject({ gateways: { documentPicker } });

    await userEvent.press(screen.getByRole("tab", { name: "Documents" }));
    await userEvent.press(await screen.findByRole("button", { name: "Upload a document" }));

    await waitFor(() =>
      expect(showToast.mock.lastCall[0].text1).toBe(
        "This file is 50.1 MB. Documents can be up to 50 MB.",
      ),
    );
    expect(workspace.countUnsentWork()).toBe(0);
  });
});

describe("SiteForm", () => {
  async function saveCoordinates(text) {
    const map = { loadTiles: async () => ({ urisByName: new Map() }) };
    const { workspace } = await renderPage(SiteForm, {
      params: { siteId: SITE.id },
      records: { project: [PROJECT], site: [SITE] },
      gateways: { map },
    });
    await userEvent.paste(screen.getByLabelText("Coordinates"), text);
    await userEvent.press(screen.getByRole("button", { name: "Save site" }));
    return workspace.opQueue.list().map((op) => op.payload);
  }

  test("queues lat and lng together when only one changes", async () => {
    expect(await saveCoordinates("-33.7, 150.9")).toEqual([{ lat: -33.7, lng: 150.9 }]);
  });

  test("refuses swapped coordinates", async () => {
    expect(await saveCoordinates("150.9, -33.7")).toEqual([]);
    expect(screen.getByText(/These look swapped/)).toBeOnTheScreen();
  });
});
