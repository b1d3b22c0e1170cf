import { screen, userEvent } from "@testing-library/react-native";
import { renderPage, TEST_USER } from "../../../test/renderPage";
import DefectDetail from "./DefectDetail";
import DefectForm from "./DefectForm";
import Defects from "./Defects";

const SITE = {
  id: "00000000-0000-4000-8000-0000000000a1",
  projectId: "project-1",
  name: "Lot 14",
  address: "8 Wattle St",
  timeZone: "Australia/Sydney",
};
const INSPECTION_ID = "00000000-0000-4000-8000-0000000000b1";
const clock = { now: () => new Date("2027-01-12T00:00:00Z"), getTimeZone: () => SITE.timeZone };

function createDefect(sequenceNumber, overrides) {
  return {
    id: `defect-${sequenceNumber}`,
    sequenceNumber,
    siteId: SITE.id,
    title: `Fault ${sequenceNumber}`,
    severity: "high",
    priority: "P1",
    trade: "Carpenter",
    discipline: "building",
    status: "open",
    contractorMembershipId: null,
    createdAt: "2027-01-10T00:00:00.000Z",
    history: [],
    photos: [],
    voiceNotes: [],
    evidencePhotoIds: [],
    ...overrides,
  };
}

function renderWithDefects(Page, defects, options) {
  return renderPage(Page, {
    records: { site: [SITE], defect: defects },
    gateways: { clock },
    ...options,
  });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));
const listPayloads = (workspace) => workspace.opQueue.list().map(({ payload }) => payload);
const listTitles = () => screen.getAllByText(/^Fault /).map((text) => text.props.children);

describe("DefectForm", () => {
  const defaults = {
    siteId: SITE.id,
    inspectionId: INSPECTION_ID,
    itemId: "straps",
    title: "Straps missing",
    severity: "high",
    trade: "",
    discipline: "plumbing",
  };

  test("saves a defect from a failed item, with its photo, in one press", async () => {
    const copiedPhotos = [
      { id: "photo-1", originalUrl: "/media/1", takenAt: "2027-01-12T00:00:00.000Z" },
    ];
    const { workspace } = await renderWithDefects(DefectForm, [], {
      params: { defaults, copiedPhotos },
    });

    await pressButton("Save defect");

    expect(listPayloads(workspace)).toMatchObject([
      { ...defaults, trade: "Plumber", priority: "P1", dueDate: "2027-01-15" },
      { originalUrl: "/media/1" },
    ]);
  });

  test("moves the due date with the severity, but not a priority set by hand", async () => {
    const { workspace } = await renderWithDefects(DefectForm, [], { params: { defaults } });

    await userEvent.press(screen.getByRole("radio", { name: "P2" }));
    await userEvent.press(screen.getByRole("radio", { name: "Low" }));
    await pressButton("Save defect");

    expect(listPayloads(workspace)).toMatchObject([
      { severity: "low", priority: "P2", dueDate: "2027-01-26" },
    ]);
  });

  test("keeps the location and clears the title after Save and add another", async () => {
    await renderWithDefects(DefectForm, [], {
      params: {
        defaults: {
          siteId: SITE.id,
          title: "Chipped tile",
          locationDescription: "Unit 3, ensuite",
        },
      },
    });

    await pressButton("Save and add another");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
    expect(screen.getByLabelText("Location")).toHaveDisplayValue("Unit 3, ensuite");
  });
});

describe("DefectDetail", () => {
  test.each([
    ["inspector", "pending_review", {}, ["Send back", "Close defect"]],
    ["staff", "pending_review", {}, []],
    ["inspector", "open", {}, []],
    ["inspector", "open", { createdByUserId: TEST_USER.id }, ["Start work"]],
  ])(
    "offers %s on a defect that is %s with %j only %j",
    async (role, status, overrides, expectedLabels) => {
      await renderWithDefects(DefectDetail, [createDefect(1, { status, ...overrides })], {
        role,
        params: { defectId: "defect-1" },
      });
      await screen.findByText("Fault 1");

      expect(
        ["Start work", "Send for review", "Send back", "Close defect"].filter((name) =>
          screen.queryByRole("button", { name }),
        ),
      ).toEqual(expectedLabels);
    },
  );

  test("offers no action in a lapsed organisation", async () => {
    await renderWithDefects(DefectDetail, [createDefect(1)], {
      organisation: { plan: "lapsed" },
      params: { defectId: "defect-1" },
    });
    await screen.findByText("Fault 1");

    expect(
      screen.queryByRole("button", { name: /Start work|More actions|Comment|Add a/ }),
    ).toBeNull();
  });
});

describe("Defects", () => {
  const DEFECTS = [
    createDefect(1, { dueDate: "2027-01-20" }),
    createDefect(2, { dueDate: "2027-01-10" }),
    createDefect(3, { status: "closed" }),
    createDefect(4, { discipline: "fire" }),
  ];

  test("starts on the member's discipline, unclosed defects and the earliest due date", async () => {
    await renderWithDefects(Defects, DEFECTS, { membership: { disciplines: ["building"] } });

    expect(await screen.findByText("2 days overdue")).toBeOnTheScreen();
    expect(listTitles()).toEqual(["Fault 2", "Fault 1"]);
  });

  test("filters by a count tile", async () => {
    await renderWithDefects(Defects, DEFECTS);

    await pressButton("Overdue, 1");

    expect(listTitles()).toEqual(["Fault 2"]);
  });

  test("hides the rows while a search has no matches, and shows the next matches", async () => {
    await renderWithDefects(Defects, DEFECTS);
    await pressButton("Search");

    await userEvent.paste(screen.getByLabelText("Search defects"), "absent");
    expect(screen.getByText("No matches")).toBeOnTheScreen();
    expect(screen.queryByText(/^Fault /)).toBeNull();
    await userEvent.paste(screen.getByLabelText("Search defects"), "D-0004");

    expect(listTitles()).toEqual(["Fault 4"]);
  });

  test("finds a defect by its number", async () => {
    await renderWithDefects(Defects, DEFECTS);

    await pressButton("Search");
    await userEvent.paste(screen.getByLabelText("Search defects"), "d-0004");

    expect(listTitles()).toEqual(["Fault 4"]);
  });
});
